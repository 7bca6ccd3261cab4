import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { InlineMessage } from '@/components/InlineMessage';
import { NumberField } from '@/components/NumberField';
import { SectionHeader } from '@/components/SectionHeader';
import { SwitchRow } from '@/components/SwitchRow';
import type { SequenceForm } from '@/helpers/parsing/sequence-form';

interface Props {
  form: SequenceForm;
}

export const OptionsSection = ({ form }: Props) => (
  <>
    <SectionHeader title="Options" />
    <Card className="p-0">
      <View className="gap-3 p-3.5">
        <View className="flex-row gap-3">
          <NumberField
            label="Cool to"
            kind="signed"
            unit="°C"
            placeholder="Off"
            className="flex-1"
            {...form.bindField('options.coolingTempC')}
          />
          <NumberField
            label="Dither every"
            kind="integer"
            unit="frames"
            placeholder="Off"
            className="flex-1"
            {...form.bindField('options.ditherEveryFrames')}
          />
        </View>
        <View className="flex-row gap-3">
          <NumberField
            label="Minimum altitude"
            unit="°"
            placeholder="0"
            className="flex-1"
            {...form.bindField('options.minAltitudeDeg')}
          />
          <NumberField
            label="End time"
            kind="clockTime"
            placeholder="At dawn"
            className="flex-1"
            {...form.bindField('options.endTime')}
          />
        </View>
      </View>
      <Divider className="mx-3.5" />
      <SwitchRow
        title="Autofocus"
        subtitle="At each target, and when focus drifts"
        value={form.values.options.autofocus}
        onChange={(autofocus) =>
          void form.setFieldValue('options.autofocus', autofocus)
        }
      />
    </Card>
    <InlineMessage message="Every sequence flips at the meridian, stops by dawn and parks. An empty gain uses the camera’s own." />
  </>
);
