import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { CatalogObject } from '@/api/types.gen';
import { Sheet } from '@/components/Sheet';

import { CatalogResults } from './CatalogResults';
import { CatalogSearchField } from './CatalogSearchField';

interface Props {
  isOpen: boolean;
  title: string;
  /** Called just after `onClose`. */
  onSelect: (object: CatalogObject) => void;
  onClose: () => void;
}

const TargetPicker = ({ onSelect }: Pick<Props, 'onSelect'>) => {
  const [query, setQuery] = useState('');
  const { height: windowHeight } = useWindowDimensions();

  // At full height the search field stays in position while the results change.
  return (
    <View className="gap-3" style={{ minHeight: windowHeight }}>
      <CatalogSearchField value={query} onChangeText={setQuery} />
      <View className="-mx-5 -mb-4 grow gap-3 bg-background px-4 pb-4 pt-3">
        <CatalogResults query={query} onSelect={onSelect} />
      </View>
    </View>
  );
};

export const TargetPickerSheet = ({
  isOpen,
  title,
  onSelect,
  onClose,
}: Props) => {
  const selectObject = (object: CatalogObject) => {
    onClose();
    onSelect(object);
  };

  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <TargetPicker onSelect={selectObject} />
    </Sheet>
  );
};
