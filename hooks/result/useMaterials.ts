import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';

import { useFormatter } from '@/hooks/app/useFormatter';
import type { QuantityInput } from '@/hooks/forms/useQuantityInput';
import { useQuantityInput } from '@/hooks/forms/useQuantityInput';
import type { MaterialInputs } from '@/types/materials';
import type { Navigation } from '@/types/navigation';
import type { Material, QuantityText } from '@/utils/describe/quantities';
import { describeQuantities } from '@/utils/describe/quantities';
import { FOOT, INCH } from '@/utils/units/conversions';
import {
  BAG_VOLUME_RULE,
  FILL_DEPTH_RULE,
  PANEL_WIDTH_RULE,
  WASTE_PERCENT_RULE,
} from '@/utils/units/quantityRules';

import type { OpenWalk } from './useOpenMeasurement';
import { useTypedChanges } from './useTypedChanges';

const SUGGESTIONS = {
  metric: { panelWidthM: 1.8, depthM: 0.075, wastePercent: 10 },
  imperial: { panelWidthM: 8 * FOOT.size, depthM: 3 * INCH.size, wastePercent: 10 },
};

export interface MaterialForm {
  material: Material;
  isChosen: boolean;
  toggleChoice(): void;
  /** By label. */
  fields: Record<string, QuantityInput>;
  /** Absent while a field is invalid, so that a stale amount is never shown or shared. */
  quantity?: QuantityText;
}

interface MaterialsModel {
  forms: MaterialForm[];
  openShare(): void;
}

export function useMaterials({ id, walk, outline }: OpenWalk): MaterialsModel {
  const navigation = useNavigation<Navigation>();
  const formatter = useFormatter();
  const storeChanges = useTypedChanges(id);
  const { fence, fill, cover, edging } = walk.materials;
  const suggested = SUGGESTIONS[formatter.unitSystem];

  const [chosen, setChosen] = useState({
    fence: !!fence,
    fill: !!fill,
    cover: !!cover,
    edging: !!edging,
  });
  const panelWidth = useQuantityInput(PANEL_WIDTH_RULE, (fence ?? suggested).panelWidthM);
  const depth = useQuantityInput(FILL_DEPTH_RULE, (fill ?? suggested).depthM);
  const bagSize = useQuantityInput(BAG_VOLUME_RULE, fill?.bagVolumeM3 ?? null, {
    isOptional: true,
  });
  const coverWaste = useQuantityInput(WASTE_PERCENT_RULE, (cover ?? suggested).wastePercent);
  const edgingWaste = useQuantityInput(WASTE_PERCENT_RULE, (edging ?? suggested).wastePercent);

  const materials = useMemo(
    (): MaterialInputs => ({
      fence: chosen.fence && panelWidth.value !== null ? { panelWidthM: panelWidth.value } : null,
      fill:
        chosen.fill && depth.value !== null
          ? { depthM: depth.value, bagVolumeM3: bagSize.value }
          : null,
      cover: chosen.cover && coverWaste.value !== null ? { wastePercent: coverWaste.value } : null,
      edging:
        chosen.edging && edgingWaste.value !== null ? { wastePercent: edgingWaste.value } : null,
    }),
    [chosen, panelWidth.value, depth.value, bagSize.value, coverWaste.value, edgingWaste.value],
  );

  useEffect(() => {
    if (materials !== walk.materials) storeChanges({ walk: { ...walk, materials } });
  }, [materials, storeChanges, walk]);

  const fields: Record<Material, MaterialForm['fields']> = {
    fence: { 'Panel width': panelWidth },
    fill: { Depth: depth, 'Bag size, if you buy bags': bagSize },
    cover: { 'Cover waste': coverWaste },
    edging: { 'Edging waste': edgingWaste },
  };
  const offered: Material[] = outline.isClosed
    ? ['fence', 'fill', 'cover', 'edging']
    : ['fence', 'edging'];
  const quantities = describeQuantities(outline, materials, formatter);

  return {
    forms: offered.map((material) => ({
      material,
      isChosen: chosen[material],
      toggleChoice: () => setChosen({ ...chosen, [material]: !chosen[material] }),
      fields: fields[material],
      quantity: quantities.find((quantity) => quantity.material === material),
    })),
    openShare() {
      storeChanges.flush();
      navigation.navigate('share', { id });
    },
  };
}
