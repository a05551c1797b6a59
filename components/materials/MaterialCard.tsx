import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { QuantityField } from '@/components/ui/QuantityField';
import { space } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/app/useAnnouncement';
import type { MaterialForm } from '@/hooks/result/useMaterials';
import type { IconName } from '@/types/icon';
import type { Material } from '@/utils/describe/quantities';
import { MATERIAL_LABELS } from '@/utils/describe/quantities';

const INTRODUCTIONS: Record<Material, { icon: IconName; description: string }> = {
  fence: { icon: 'fence', description: 'Panels and posts' },
  fill: { icon: 'shovel', description: 'Mulch, soil, gravel or concrete' },
  cover: { icon: 'view-grid-outline', description: 'Turf, paving or flooring' },
  edging: { icon: 'border-outside', description: 'Kerb, wire or skirting' },
};

export function MaterialCard({
  material,
  isChosen,
  toggleChoice,
  fields,
  quantity,
}: MaterialForm): ReactNode {
  const { icon, description } = INTRODUCTIONS[material];
  useAnnouncement(quantity?.amount ?? null);
  return (
    <Card>
      <ListRow
        label={MATERIAL_LABELS[material]}
        description={description}
        leading={<Icon name={icon} color="mint" />}
        isOn={isChosen}
        onPress={toggleChoice}
      />
      {isChosen &&
        Object.entries(fields).map(([label, input]) => (
          <QuantityField key={label} label={label} input={input} />
        ))}
      {quantity && (
        <>
          <AppText variant="headline" color="mint">
            {quantity.amount}
          </AppText>
          <View style={styles.lines}>
            {quantity.arithmetic.map((line) => (
              <AppText key={line} variant="caption">
                {line}
              </AppText>
            ))}
          </View>
          <View style={styles.lines}>
            <AppText variant="caption" color="muted">
              If lengths are 3% shorter: {quantity.range[0]}
            </AppText>
            <AppText variant="caption" color="muted">
              If lengths are 3% longer: {quantity.range[1]}
            </AppText>
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ lines: { gap: space.tiny } });
