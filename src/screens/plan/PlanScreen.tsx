import { useIsFocused } from 'expo-router';
import { useCallback, useState } from 'react';
import { Keyboard, View } from 'react-native';

import type { CatalogObject } from '@/api/types.gen';
import { Button } from '@/components/Button';
import { CatalogResults } from '@/components/catalog/CatalogResults';
import { CatalogSearchField } from '@/components/catalog/CatalogSearchField';
import { PlanOverview } from '@/components/plan/PlanOverview';
import {
  COLUMN_CLASSES,
  ScreenScrollView,
} from '@/components/ScreenScrollView';
import { TabScreen } from '@/components/TabScreen';
import { summarizeNight } from '@/helpers/descriptions/describe-night';
import { openObject } from '@/helpers/navigation/planning-routes';
import { useBackButton } from '@/hooks/use-back-button';
import { usePlanningNight } from '@/hooks/use-planning-night';
import { useRefresh } from '@/hooks/use-refresh';
import { mergeClasses } from '@/theme/merge-classes';

export const PlanScreen = () => {
  const planning = usePlanningNight();
  const refreshData = useRefresh();
  const isFocused = useIsFocused();
  // Null while the user is not searching.
  const [query, setQuery] = useState<string | null>(null);
  const isSearching = query !== null;

  const closeSearch = useCallback(() => {
    Keyboard.dismiss();
    setQuery(null);
  }, []);

  const openResult = useCallback(
    (object: CatalogObject) => {
      openObject(object);
      closeSearch();
    },
    [closeSearch],
  );

  useBackButton(closeSearch, isSearching && isFocused);

  return (
    <TabScreen
      title="Plan"
      subtitle={planning ? summarizeNight(planning.night) : undefined}
      isScrollable={false}
      dependsOnRig
    >
      <View
        className={mergeClasses(
          COLUMN_CLASSES,
          'flex-row items-center gap-1 px-4 pb-3',
        )}
      >
        <CatalogSearchField
          value={query ?? ''}
          onChangeText={setQuery}
          onFocus={() => setQuery(query ?? '')}
          className="flex-1"
        />
        {isSearching && (
          <Button
            label="Cancel"
            accessibilityLabel="Cancel search"
            variant="link"
            onPress={closeSearch}
            className="-mr-2.5"
          />
        )}
      </View>
      {isSearching && (
        <ScreenScrollView keyboardDismissMode="on-drag">
          <CatalogResults query={query} onSelect={openResult} />
        </ScreenScrollView>
      )}
      <View
        className={isSearching ? 'hidden' : 'flex-1'}
        aria-hidden={isSearching}
      >
        <ScreenScrollView onRefresh={refreshData}>
          <PlanOverview planning={planning} />
        </ScreenScrollView>
      </View>
    </TabScreen>
  );
};
