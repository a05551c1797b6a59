import type { NavigationAction } from '@react-navigation/native';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import type { MenuItem } from '@/components/ui/IconMenu';
import { KIND_ICONS } from '@/constants/icons';
import { SHARE_FAILED_MESSAGE } from '@/constants/wording';
import { useAppEnvironment } from '@/hooks/app/appContext';
import { useShareAction } from '@/hooks/app/useShareAction';
import type { IconName } from '@/types/icon';
import type { Measurement, MeasurementKind } from '@/types/measurement';
import type { Navigation } from '@/types/navigation';
import { createListCsv } from '@/utils/export/csv';
import type { SortOrder } from '@/utils/measurementList';
import { filterMeasurements, sortMeasurements } from '@/utils/measurementList';

const TOOLS: { label: string; icon: IconName; action: NavigationAction }[] = [
  {
    label: 'Measure a line',
    icon: KIND_ICONS.line,
    action: CommonActions.navigate('walk', { mode: 'line' }),
  },
  {
    label: 'Measure a loop',
    icon: KIND_ICONS.loop,
    action: CommonActions.navigate('walk', { mode: 'loop' }),
  },
  {
    label: 'Vertical tools',
    icon: 'arrow-expand-vertical',
    action: CommonActions.navigate('verticalTools'),
  },
];

export interface ListQuery {
  searchText: string;
  kind: MeasurementKind | null;
  order: SortOrder;
}

interface HomeModel {
  isLoaded: boolean;
  isEmpty: boolean;
  /** Unsaved results first, then the saved ones in the chosen order. */
  visibleMeasurements: Measurement[];
  /** Changes with the query that `visibleMeasurements` answers. */
  listKey: string;
  query: ListQuery;
  updateQuery(changes: Partial<ListQuery>): void;
  clearFilters(): void;
  startActions: MenuItem[];
  problems: string[];
  exportList(): Promise<void>;
}

export function useHome(): HomeModel {
  const navigation = useNavigation<Navigation>();
  const { measurementStore, persistence, sharing, locale } = useAppEnvironment();
  const currentState = useStore(measurementStore);
  // Changes are deferred, so that the list never delays the screen on which they were made.
  const deferredState = useDeferredValue(currentState);
  const { isLoaded, saved, drafts } = deferredState.isLoaded ? deferredState : currentState;
  const health = useStore(persistence.healthStore);
  const { hasFailed, runShare } = useShareAction();
  const [query, setQuery] = useState<ListQuery>({ searchText: '', kind: null, order: 'newest' });
  const { searchText, kind, order } = useDeferredValue(query);

  const measurements = useMemo(
    () => [drafts, saved].flatMap((group) => sortMeasurements(group, order, locale)),
    [drafts, saved, order, locale],
  );
  const visibleMeasurements = useMemo(
    () => filterMeasurements(measurements, searchText, kind),
    [measurements, searchText, kind],
  );

  const problems = hasFailed ? [SHARE_FAILED_MESSAGE] : [];
  if (health.hasUnreadableData) {
    problems.push("Some stored data couldn't be read. It is kept as it is, and the rest is shown.");
  }
  if (health.hasNewerData) {
    problems.push(
      'Some data is from a newer Paceout. It is kept as it is. Update the app to see it.',
    );
  }

  // Stable, because a new function would render the navigator's header, and so every screen, again.
  const exportList = useCallback(() => {
    const state = measurementStore.getState();
    const newestFirst = sortMeasurements([...state.drafts, ...state.saved], 'newest', locale);
    return runShare(() => sharing.shareFile(createListCsv(newestFirst)));
  }, [locale, measurementStore, runShare, sharing]);
  const updateQuery = (changes: Partial<ListQuery>): void => setQuery({ ...query, ...changes });
  const clearFilters = (): void => updateQuery({ searchText: '', kind: null });

  function openTool(action: NavigationAction): void {
    // A filter would hide the new measurement on the way back.
    clearFilters();
    navigation.dispatch(action);
  }

  return {
    isLoaded,
    isEmpty: measurements.length === 0,
    visibleMeasurements,
    listKey: [searchText, kind, order].join(),
    query,
    updateQuery,
    clearFilters,
    startActions: TOOLS.map(({ action, ...tool }) => ({
      ...tool,
      onPress: () => openTool(action),
    })),
    problems,
    exportList,
  };
}
