import { useNavigation } from '@react-navigation/native';

import { useAppEnvironment } from '@/hooks/app/appContext';
import type { Measurement } from '@/types/measurement';
import type { Navigation } from '@/types/navigation';
import { normaliseName } from '@/utils/names';

import { useTypedChanges } from './useTypedChanges';

export type MeasurementText = Pick<Measurement, 'name' | 'notes'>;

interface ResultModel {
  editText(text: MeasurementText): void;
  saveAndClose(): Promise<void>;
  /** Saves this measurement first, so that it is kept. */
  measureAgain(): Promise<void>;
  deleteAndClose(): void;
  openScreen(routeName: 'materials' | 'share'): void;
}

export function useResult({ id, kind, defaultName, walk }: Measurement): ResultModel {
  const navigation = useNavigation<Navigation>();
  const { saveDraft, deleteMeasurement } = useAppEnvironment().measurementStore.getState();
  const storeChanges = useTypedChanges(id);

  /** False if the write failed, or if an earlier tap has already left this screen. */
  async function saveBeforeLeaving(): Promise<boolean> {
    storeChanges.flush();
    return (await saveDraft(id)) && navigation.isFocused();
  }

  return {
    editText: ({ name, notes }) => storeChanges({ name: normaliseName(name, defaultName), notes }),
    async saveAndClose() {
      if (await saveBeforeLeaving()) navigation.popTo('home');
    },
    async measureAgain() {
      if (!(await saveBeforeLeaving())) return;
      if (kind === 'line' || kind === 'loop') {
        navigation.replace('walk', { mode: kind, edgeOffsetM: walk?.adjustments.edgeOffsetM });
      } else if (kind === 'jumpHeight') {
        navigation.replace(kind, { isRepeat: true });
      } else {
        navigation.replace(kind);
      }
    },
    deleteAndClose() {
      storeChanges.flush();
      void deleteMeasurement(id);
      navigation.popTo('home');
    },
    openScreen(routeName) {
      storeChanges.flush();
      navigation.navigate(routeName, { id });
    },
  };
}
