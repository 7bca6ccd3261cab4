import { useIsFocused } from 'expo-router';
import { useCallback, useState } from 'react';
import { View } from 'react-native';

import { useEvents } from '@/actions/events';
import { useNight } from '@/actions/nights';
import { useSite } from '@/actions/site';
import type { NightEvent } from '@/api/types.gen';
import { ApprovalSheet } from '@/components/approvals/ApprovalSheet';
import type { SheetEvent } from '@/components/events/EventDetail';
import { EventSheet } from '@/components/events/EventSheet';
import { EventTimeline } from '@/components/events/EventTimeline';
import {
  COLUMN_CLASSES,
  ScreenScrollView,
} from '@/components/ScreenScrollView';
import { TabScreen } from '@/components/TabScreen';
import { NightOverview } from '@/components/tonight/NightOverview';
import { joinDetails } from '@/helpers/formatting/format-number';
import { formatNightDate } from '@/helpers/formatting/format-time';
import {
  closeApproval,
  openApproval,
  useOpenApprovalId,
} from '@/helpers/navigation/approval-routes';
import { openFrame } from '@/helpers/navigation/frame-routes';
import { useIsLandscape } from '@/hooks/use-is-landscape';
import { usePlanningNight } from '@/hooks/use-planning-night';
import { useRefresh } from '@/hooks/use-refresh';
import { mergeClasses } from '@/theme/merge-classes';

/** "Sat 17 Oct · Backyard": the session's night or, without a session, the coming one. */
const useSubtitle = () => {
  const { data: night } = useNight();
  const { data: site } = useSite();
  const planningDate = usePlanningNight()?.night.date ?? night?.date;
  const date = night?.runId ? night.date : planningDate;
  return joinDetails(date && formatNightDate(date), site?.name);
};

export const TonightScreen = () => {
  const subtitle = useSubtitle();
  const refreshData = useRefresh();
  const isFocused = useIsFocused();
  const approvalId = useOpenApprovalId();
  const { data: events } = useEvents('all');
  const hasTwoColumns = useIsLandscape() && events?.length !== 0;
  const [sheetEvent, setSheetEvent] = useState<SheetEvent | null>(null);

  const openEvent = useCallback((event: NightEvent) => {
    if (event.type === 'frame') openFrame(event.payload.frameId);
    else if (event.type === 'approval') openApproval(event.payload.approvalId);
    else setSheetEvent(event);
  }, []);

  return (
    <TabScreen
      title="Tonight"
      subtitle={subtitle}
      isScrollable={false}
      dependsOnRig
    >
      {hasTwoColumns ? (
        <View className={mergeClasses(COLUMN_CLASSES, 'flex-1 flex-row')}>
          <ScreenScrollView
            onRefresh={refreshData}
            className="flex-1"
            contentContainerClassName="pr-0"
          >
            <NightOverview />
          </ScreenScrollView>
          <View className="flex-1">
            <EventTimeline onOpenEvent={openEvent} />
          </View>
        </View>
      ) : (
        <EventTimeline header={<NightOverview />} onOpenEvent={openEvent} />
      )}
      {isFocused && approvalId !== undefined && (
        <ApprovalSheet
          key={approvalId}
          approvalId={approvalId}
          onClose={closeApproval}
        />
      )}
      {isFocused && sheetEvent && (
        <EventSheet event={sheetEvent} onClose={() => setSheetEvent(null)} />
      )}
    </TabScreen>
  );
};
