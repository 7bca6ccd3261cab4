import { useRef } from 'react';
import { Platform, type TextInput, View } from 'react-native';

import { useRig } from '@/actions/rig';
import { useSaveSite } from '@/actions/site';
import type { Site } from '@/api/types.gen';
import { Button } from '@/components/Button';
import { DiscardChangesDialog } from '@/components/DiscardChangesDialog';
import { InlineMessage } from '@/components/InlineMessage';
import { NumberField } from '@/components/NumberField';
import { StackScreen } from '@/components/StackScreen';
import { TextField, type TextFieldProps } from '@/components/TextField';
import { getErrorMessage } from '@/helpers/api-error';
import { navigateBack } from '@/helpers/navigation/navigate-back';
import { MAX_NAME_LENGTH } from '@/helpers/parsing/field-schemas';
import {
  coordinatesSchema,
  createSiteFormValues,
  formatCoordinateField,
  siteFormSchema,
} from '@/helpers/parsing/site-form';
import { useForm } from '@/hooks/use-form';
import { useUnsavedChangesGuard } from '@/hooks/use-unsaved-changes-guard';
import { useIsOffline } from '@/stores/connection.store';
import { showToast } from '@/stores/toast.store';

import { HorizonProfileCard } from './HorizonProfileCard';
import { SiteMismatchNotice } from './SiteMismatchNotice';
import { SiteNightCard } from './SiteNightCard';
import { type SitePosition, SiteSources } from './SiteSources';

const COORDINATE_FIELD_PROPS: Partial<TextFieldProps> = {
  // Android's numeric fields drop the letters and spaces of a pasted "48° 8′ N".
  keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default',
  autoCapitalize: 'characters',
  autoCorrect: false,
  maxLength: 40,
};

export const SITE_SCREEN_TITLE = 'Observing site';

interface Props {
  site: Site | null;
}

export const SiteForm = ({ site }: Props) => {
  const isOffline = useIsOffline();
  const horizonProfile = useRig().data?.profile?.horizon ?? [];
  const saveSite = useSaveSite();
  const latitudeRef = useRef<TextInput>(null);
  const form = useForm({
    initialValues: createSiteFormValues(site),
    schema: siteFormSchema,
    onSubmit: (siteInput) =>
      saveSite.mutate(siteInput, { onSuccess: closeSavedForm }),
  });
  const guard = useUnsavedChangesGuard(form.dirty);
  const hasSavedCoordinates =
    form.values.lat === form.initialValues.lat &&
    form.values.lon === form.initialValues.lon;
  const typedCoordinates = coordinatesSchema.safeParse(form.values).data;

  function closeSavedForm() {
    guard.allowNavigation();
    showToast('Site saved');
    navigateBack();
  }

  const fillPosition = (
    { lat, lon, elevationM }: SitePosition,
    source: Site['source'],
  ) =>
    void form.setValues((values) => ({
      ...values,
      lat: formatCoordinateField(lat),
      lon: formatCoordinateField(lon),
      elevationM: elevationM?.toFixed(0) ?? values.elevationM,
      source,
    }));

  const bindCoordinateField = (name: 'lat' | 'lon') => ({
    ...COORDINATE_FIELD_PROPS,
    ...form.bindField(name),
    onChangeText: (text: string) =>
      void form.setValues({ ...form.values, [name]: text, source: 'manual' }),
  });

  return (
    <StackScreen
      title={SITE_SCREEN_TITLE}
      footer={
        <>
          {saveSite.error && (
            <InlineMessage
              tone="error"
              message={getErrorMessage(saveSite.error)}
            />
          )}
          <Button
            label="Save site"
            isDisabled={isOffline}
            isBusy={saveSite.isPending}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <SiteSources
        onSelect={fillPosition}
        onEnterManually={() => latitudeRef.current?.focus()}
      />
      <View className="flex-row gap-3">
        <TextField
          ref={latitudeRef}
          label="Latitude"
          placeholder="e.g. 48.137 N"
          className="flex-1"
          {...bindCoordinateField('lat')}
        />
        <TextField
          label="Longitude"
          placeholder="e.g. 11.575 E"
          className="flex-1"
          {...bindCoordinateField('lon')}
        />
      </View>
      <View className="flex-row gap-3">
        <NumberField
          label="Elevation"
          kind="signed"
          unit="m"
          placeholder="0"
          hint="Above sea level"
          className="flex-1"
          {...form.bindField('elevationM')}
        />
        <NumberField
          label="Horizon altitude"
          unit="°"
          placeholder="0"
          hint="Top of trees and roofs"
          className="flex-1"
          {...form.bindField('horizonAltDeg')}
        />
      </View>
      <TextField
        label="Name"
        placeholder="Optional"
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        {...form.bindField('name')}
      />
      {typedCoordinates && <SiteMismatchNotice site={typedCoordinates} />}
      {hasSavedCoordinates && <SiteNightCard />}
      {horizonProfile.length > 0 && (
        <HorizonProfileCard profile={horizonProfile} />
      )}
      <DiscardChangesDialog guard={guard} />
    </StackScreen>
  );
};
