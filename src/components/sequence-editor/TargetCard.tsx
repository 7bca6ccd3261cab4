import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ObjectThumbnail } from '@/components/catalog/ObjectThumbnail';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import {
  formatDeclination,
  formatRightAscension,
} from '@/helpers/formatting/format-coordinates';
import {
  formatQuantity,
  joinDetails,
} from '@/helpers/formatting/format-number';
import { preventWrapping } from '@/helpers/formatting/prevent-wrapping';
import { startReframing } from '@/helpers/navigation/planning-routes';
import {
  createExposureValues,
  type SequenceForm,
  type TargetValues,
} from '@/helpers/parsing/sequence-form';
import {
  MAX_EXPOSURE_ROW_COUNT,
  UNFILTERED_EXPOSURE,
} from '@/helpers/sequence-defaults';

import { ExposureTable } from './ExposureTable';

interface Props {
  form: SequenceForm;
  target: TargetValues;
  /** The path of the target in the form. */
  path: string;
  /** When the target is expected to be captured. */
  hours?: string | null;
  /** Absent for the first target. */
  onMoveUp?: () => void;
  onRemove: () => void;
}

export const TargetCard = ({
  form,
  target,
  path,
  hours,
  onMoveUp,
  onRemove,
}: Props) => {
  const { name, exposures } = target;

  const addRow = () =>
    void form.setFieldValue(`${path}.exposures`, [
      ...exposures,
      exposures.at(-1) ?? createExposureValues(UNFILTERED_EXPOSURE),
    ]);

  return (
    <Card className="p-0">
      <Row
        title={name}
        subtitle={joinDetails(
          formatRightAscension(target.centerRa),
          preventWrapping(formatDeclination(target.centerDec)),
        )}
        leading={<ObjectThumbnail objectId={target.objectId} />}
        trailing={<Icon name="crop-rotate" color="accent" />}
        hasChevron={false}
        accessibilityLabel={`Frame ${name}`}
        onPress={() =>
          startReframing(
            target,
            (framing) =>
              void form.setFieldValue(path, { ...target, ...framing }),
          )
        }
      >
        <Text variant="caption" color="textMuted">
          {joinDetails(
            `Rotation ${formatQuantity(target.rotationDeg, '°')}`,
            hours && preventWrapping(hours),
          )}
        </Text>
      </Row>
      <ExposureTable form={form} target={target} path={`${path}.exposures`} />
      <View className="flex-row items-center py-1 pl-1">
        <Button
          label="Add exposures"
          accessibilityLabel={`Add exposures to ${name}`}
          icon="plus"
          variant="link"
          isDisabled={exposures.length >= MAX_EXPOSURE_ROW_COUNT}
          onPress={addRow}
          className="mr-auto"
        />
        {onMoveUp && (
          <IconButton
            icon="arrow-up"
            iconSize={20}
            accessibilityLabel={`Capture ${name} earlier`}
            onPress={onMoveUp}
          />
        )}
        <IconButton
          icon="trash-can-outline"
          iconSize={20}
          accessibilityLabel={`Remove ${name}`}
          onPress={onRemove}
        />
      </View>
    </Card>
  );
};
