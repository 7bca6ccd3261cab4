import { View } from 'react-native';

import { Card } from '@/components/Card';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { IMPORT_CALIBRATION_COMMAND } from '@/helpers/connector-commands';

import { TerminalCommand } from './TerminalCommand';

export const CalibrationImportGuide = () => (
  <View className="gap-3">
    <SectionHeader title="Add frames that you already have" />
    <Card className="gap-3 p-3.5">
      <Text variant="caption" color="textMuted">
        Run this on the rig’s computer, with the name of your folder. Masters
        work too.
      </Text>
      <TerminalCommand
        command={IMPORT_CALIBRATION_COMMAND}
        name="import command"
      />
    </Card>
  </View>
);
