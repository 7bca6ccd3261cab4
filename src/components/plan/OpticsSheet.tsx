import { View } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { FilterChips } from '@/components/FilterChips';
import { NumberField } from '@/components/NumberField';
import { Sheet } from '@/components/Sheet';
import { createNumberSchema } from '@/helpers/parsing/parse-number';
import { useForm } from '@/hooks/use-form';
import { saveTypedGeometry, usePlanningStore } from '@/stores/planning.store';

const SENSOR_FORMATS = [
  {
    value: 'fullFrame',
    label: 'Full frame',
    sensorWidthMm: '36',
    sensorHeightMm: '24',
  },
  {
    value: 'apsC',
    label: 'APS-C',
    sensorWidthMm: '23.5',
    sensorHeightMm: '15.7',
  },
  {
    value: 'fourThirds',
    label: '4/3″',
    sensorWidthMm: '19.1',
    sensorHeightMm: '13',
  },
  {
    value: 'oneInchSquare',
    label: '1″ square',
    sensorWidthMm: '11.3',
    sensorHeightMm: '11.3',
  },
];

const sensorSideSchema = createNumberSchema({ min: 1, max: 100 });
const geometrySchema = z.object({
  focalLengthMm: createNumberSchema({ min: 10, max: 20_000, isInteger: true }),
  sensorWidthMm: sensorSideSchema,
  sensorHeightMm: sensorSideSchema,
});

interface Props {
  isOpen: boolean;
  onClose: () => void;
}

const OpticsForm = ({ onClose }: Pick<Props, 'onClose'>) => {
  const typedGeometry = usePlanningStore((state) => state.typedGeometry);
  const { values, setValues, bindField, submitForm } = useForm({
    initialValues: {
      focalLengthMm: String(typedGeometry?.focalLengthMm ?? ''),
      sensorWidthMm: String(typedGeometry?.sensorWidthMm ?? ''),
      sensorHeightMm: String(typedGeometry?.sensorHeightMm ?? ''),
    },
    schema: geometrySchema,
    onSubmit: (geometry) => {
      saveTypedGeometry(geometry);
      onClose();
    },
  });

  const selectedFormat = SENSOR_FORMATS.find(
    ({ sensorWidthMm, sensorHeightMm }) =>
      sensorWidthMm === values.sensorWidthMm &&
      sensorHeightMm === values.sensorHeightMm,
  );

  const selectFormat = (formatValue: string) => {
    const { sensorWidthMm, sensorHeightMm } =
      SENSOR_FORMATS.find(({ value }) => value === formatValue) ?? values;
    void setValues({ ...values, sensorWidthMm, sensorHeightMm });
  };

  return (
    <>
      <NumberField
        label="Focal length"
        kind="integer"
        unit="mm"
        {...bindField('focalLengthMm')}
      />
      <View className="flex-row gap-3">
        <NumberField
          label="Sensor width"
          unit="mm"
          className="flex-1"
          {...bindField('sensorWidthMm')}
        />
        <NumberField
          label="Sensor height"
          unit="mm"
          className="flex-1"
          {...bindField('sensorHeightMm')}
        />
      </View>
      <FilterChips
        options={SENSOR_FORMATS}
        value={selectedFormat?.value ?? ''}
        onChange={selectFormat}
      />
      <Button label="Save field" onPress={submitForm} />
    </>
  );
};

/** Asks for focal length and sensor size, which useSensorField uses while the rig reports none. */
export const OpticsSheet = ({ isOpen, onClose }: Props) => (
  <Sheet
    isOpen={isOpen}
    title="Your field of view"
    subtitle="Used until your rig reports its own optics."
    onClose={onClose}
  >
    <OpticsForm onClose={onClose} />
  </Sheet>
);
