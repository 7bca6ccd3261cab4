import { Fragment } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useRig } from '@/actions/rig';
import { IconButton } from '@/components/IconButton';
import { InlineMessage } from '@/components/InlineMessage';
import { NumberField } from '@/components/NumberField';
import { Text } from '@/components/Text';
import { UNKNOWN_VALUE } from '@/helpers/formatting/format-number';
import type {
  SequenceForm,
  TargetValues,
} from '@/helpers/parsing/sequence-form';
import { mergeClasses } from '@/theme/merge-classes';

import { FilterField } from './FilterField';

/** On a narrower screen, or with larger text, the filter gets a line of its own. */
const MIN_SINGLE_LINE_WIDTH_PT = 360;

const NUMBER_COLUMNS = [
  { name: 'exposureSec', title: 'Seconds', kind: 'decimal' },
  { name: 'count', title: 'Frames', kind: 'integer' },
  { name: 'gain', title: 'Gain', kind: 'integer' },
] as const;

interface Props {
  form: SequenceForm;
  target: TargetValues;
  /** The path of the target's exposure rows in the form. */
  path: string;
}

export const ExposureTable = ({
  form,
  target: { name: targetName, exposures },
  path,
}: Props) => {
  const filters = useRig().data?.profile?.filters ?? null;
  const { width, fontScale } = useWindowDimensions();
  const isSingleLine = width / fontScale >= MIN_SINGLE_LINE_WIDTH_PT;
  const hasFilterField =
    filters?.length !== 0 || exposures.some(({ filter }) => filter !== '');
  const titles = [
    ...(hasFilterField && isSingleLine ? ['Filter'] : []),
    ...NUMBER_COLUMNS.map(({ title }) => title),
  ];

  const removeRow = (rowIndex: number) =>
    void form.setFieldValue(
      path,
      exposures.filter((_, index) => index !== rowIndex),
    );

  const renderRow = (_: unknown, rowIndex: number) => {
    const rowName = `row ${rowIndex + 1} of ${targetName}`;
    const cells = NUMBER_COLUMNS.map(({ name, ...column }) => ({
      ...column,
      ...form.bindField(`${path}.${rowIndex}.${name}`),
    }));

    return (
      <Fragment key={rowIndex}>
        <View
          className={mergeClasses(
            'flex-row items-center gap-1',
            !isSingleLine && 'mb-2 flex-wrap-reverse',
          )}
        >
          {hasFilterField && (
            <View className={isSingleLine ? 'flex-1' : 'w-full pr-11'}>
              <FilterField
                label={`Filter, ${rowName}`}
                filters={filters}
                {...form.bindField(`${path}.${rowIndex}.filter`)}
              />
            </View>
          )}
          {cells.map(({ title, ...fieldProps }) => (
            <NumberField
              key={title}
              label={`${title}, ${rowName}`}
              isLabelHidden
              isErrorHidden
              selectTextOnFocus
              placeholder={UNKNOWN_VALUE}
              className="flex-1"
              {...fieldProps}
            />
          ))}
          <IconButton
            icon="close"
            iconSize={18}
            accessibilityLabel={`Remove ${rowName}`}
            isDisabled={exposures.length === 1}
            onPress={() => removeRow(rowIndex)}
            className="-ml-1"
          />
        </View>
        {cells.map(
          ({ title, error }) =>
            error && (
              <InlineMessage
                key={title}
                tone="error"
                message={`${title}: ${error}`}
              />
            ),
        )}
      </Fragment>
    );
  };

  return (
    <View className="gap-1.5 pl-3.5">
      <View aria-hidden className="flex-row gap-1 pr-11">
        {titles.map((title) => (
          <Text
            key={title}
            variant="small"
            color="textMuted"
            numberOfLines={1}
            className="flex-1"
          >
            {title}
          </Text>
        ))}
      </View>
      {exposures.map(renderRow)}
    </View>
  );
};
