import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { IconMenu } from '@/components/ui/IconMenu';
import { KIND_ICONS } from '@/constants/icons';
import { metrics, palette, space, typography } from '@/constants/theme';
import { KIND_LABELS } from '@/constants/wording';
import type { ListQuery } from '@/hooks/home/useHome';
import type { IconName } from '@/types/icon';
import type { MeasurementKind } from '@/types/measurement';
import type { SortOrder } from '@/utils/measurementList';

const SORT_OPTIONS: { order: SortOrder; label: string; icon: IconName }[] = [
  { order: 'newest', label: 'Newest first', icon: 'sort-calendar-descending' },
  { order: 'oldest', label: 'Oldest first', icon: 'sort-calendar-ascending' },
  { order: 'name', label: 'By name', icon: 'sort-alphabetical-ascending' },
  { order: 'largest', label: 'Largest first', icon: 'sort-numeric-descending' },
];
const KIND_OPTIONS = [null, ...(Object.keys(KIND_LABELS) as MeasurementKind[])];

interface ListControlsProps {
  query: ListQuery;
  onChange(changes: Partial<ListQuery>): void;
}

export function ListControls({ query, onChange }: ListControlsProps): ReactNode {
  return (
    <View style={styles.controls}>
      <View style={styles.search}>
        <Icon name="magnify" color="muted" />
        <TextInput
          role="searchbox"
          aria-label="Search names and notes"
          placeholder="Search"
          placeholderTextColor={palette.muted}
          keyboardAppearance="dark"
          returnKeyType="search"
          autoCorrect={false}
          value={query.searchText}
          onChangeText={(searchText) => onChange({ searchText })}
          style={styles.input}
        />
        {query.searchText !== '' && (
          <IconButton
            icon="close"
            label="Clear search"
            onPress={() => onChange({ searchText: '' })}
          />
        )}
      </View>
      <IconMenu
        icon={query.kind ? 'filter-check' : 'filter-variant'}
        color={query.kind ? 'mint' : 'text'}
        label="Filter"
        items={KIND_OPTIONS.map((kind) => ({
          label: kind ? KIND_LABELS[kind] : 'All kinds',
          icon: kind ? KIND_ICONS[kind] : 'format-list-bulleted',
          isSelected: kind === query.kind,
          onPress: () => onChange({ kind }),
        }))}
      />
      <IconMenu
        icon="sort"
        label="Sort"
        items={SORT_OPTIONS.map(({ order, ...option }) => ({
          ...option,
          isSelected: order === query.order,
          onPress: () => onChange({ order }),
        }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.compact,
    paddingLeft: space.regular,
    paddingRight: space.tiny,
  },
  search: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: space.tiny,
    paddingLeft: space.compact,
    borderRadius: metrics.cornerRadius,
    backgroundColor: palette.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: metrics.touchTarget,
    paddingHorizontal: space.small,
    color: palette.text,
    fontSize: typography.body.fontSize,
  },
});
