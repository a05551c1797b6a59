import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ArCoreDisclosure } from '@/components/ar/ArCoreDisclosure';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';

const TOPICS = {
  Accuracy:
    'Expect about 1–3% against a tape on a clear walk. Poor light, plain surfaces and long walks make it worse, and phones differ.',
  Boundaries:
    'Results are estimates for planning. Boundary and legal work needs a professional surveyor.',
  Privacy:
    "Paceout collects no data, and has no account or server. Measurements stay on this phone and in your phone's own backup, unless you share them.",
};

export function AboutCard(): ReactNode {
  return (
    <Card title="About">
      {Object.entries(TOPICS).map(([topic, text]) => (
        <View key={topic}>
          <AppText variant="label">{topic}</AppText>
          <AppText color="muted">{text}</AppText>
        </View>
      ))}
      <ArCoreDisclosure />
    </Card>
  );
}
