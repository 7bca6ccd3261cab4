import { router } from 'expo-router';

import { useRig } from '@/actions/rig';
import { useRuns } from '@/actions/runs';
import { useSite } from '@/actions/site';
import type { Rig, Site } from '@/api/types.gen';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { summarizeSite } from '@/helpers/descriptions/describe-site';

const listSetupSteps = (site: Site | null, rig: Rig, hasRun: boolean) => [
  {
    title: 'Set your observing site',
    subtitle: site ? summarizeSite(site) : 'For darkness and altitudes',
    isDone: site !== null,
    onPress: () => router.push('/site'),
  },
  {
    title: 'Connect your telescope',
    subtitle:
      rig.state === 'unpaired'
        ? 'Pair the computer that runs N.I.N.A.'
        : 'Paired',
    isDone: rig.state !== 'unpaired',
    onPress: () => router.push('/rig'),
  },
  {
    title: 'Send your first sequence',
    subtitle: hasRun ? 'Sent' : 'Pick a target in Plan',
    isDone: hasRun,
    onPress: () => router.navigate('/plan'),
  },
];

/** Renders nothing once every step is done. */
export const SetupChecklist = () => {
  const { data: site } = useSite();
  const { data: rig } = useRig();
  const { data: runs } = useRuns();
  if (site === undefined || !rig || !runs) return null;

  const steps = listSetupSteps(site, rig, runs.length > 0);
  const doneCount = steps.filter(({ isDone }) => isDone).length;
  if (doneCount === steps.length) return null;

  return (
    <>
      <SectionHeader
        title="Get set up"
        detail={`${doneCount} of ${steps.length}`}
      />
      <RowGroup>
        {steps.map(({ title, subtitle, isDone, onPress }) => (
          <Row
            key={title}
            title={title}
            subtitle={subtitle}
            leading={
              isDone ? (
                <Icon
                  name="check-circle"
                  color="accent"
                  accessibilityLabel="Done"
                />
              ) : (
                <Icon name="circle-outline" />
              )
            }
            hasChevron={!isDone}
            onPress={onPress}
          />
        ))}
      </RowGroup>
    </>
  );
};
