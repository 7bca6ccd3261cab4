import type { Rig } from '@/api/types.gen';
import { Card } from '@/components/Card';
import { NoticeCard } from '@/components/NoticeCard';
import { Row } from '@/components/Row';
import { RUN_COMMAND } from '@/helpers/connector-commands';

import { TerminalCommand } from './TerminalCommand';

interface Props {
  rig: Rig;
}

/** Says which link to a paired rig is down, and how to restore it. */
export const RigProblemCard = ({ rig }: Props) => {
  if (rig.state === 'ninaUnreachable') {
    return (
      <NoticeCard
        tone="warning"
        title="N.I.N.A. is not answering"
        message={
          rig.connector?.ninaProblem ??
          'Start N.I.N.A., and check that its Advanced API plugin is switched on.'
        }
      />
    );
  }

  if (rig.state !== 'offline') return null;

  return (
    <Card tone="warning" className="p-0">
      <Row
        icon="lan-disconnect"
        iconColor="warning"
        title="The rig’s computer is not connected"
        subtitle="Check that it is on and online, and start the connector there."
      />
      <TerminalCommand
        command={RUN_COMMAND}
        name="start command"
        className="mx-3.5 mb-3.5"
      />
    </Card>
  );
};
