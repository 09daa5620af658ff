import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { SearchField } from '../../components/SearchField';
import { Sheet, type SheetController } from '../../components/Sheet';
import { QueryPlaceholder } from '../../state/QueryPlaceholder';
import { settingsQueries } from '../settingsQueries';
import { formatCity, formatUtcOffset, searchTimeZones } from '../timeZones';

interface TimeZoneSheetProps {
  controller: SheetController;
  selectedName: string;
  onSelect: (timeZoneName: string) => void;
}

export function TimeZoneSheet({ controller, selectedName, onSelect }: TimeZoneSheetProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = settingsQueries.endpoints.listTimeZones.useQuery(undefined);
  const matches = searchTimeZones(query.data ?? [], searchText);
  const selectedFirst = [
    ...matches.filter(({ name }) => name === selectedName),
    ...matches.filter(({ name }) => name !== selectedName),
  ];

  return (
    <Sheet controller={controller} isScrollable={false} title={t('settings.hours.timeZone')}>
      <SearchField
        onChangeText={setSearchText}
        placeholder={t('settings.hours.searchTimeZones')}
        value={searchText}
      />
      <View style={styles.list}>
        <FlashList
          data={selectedFirst}
          keyboardShouldPersistTaps="handled"
          keyExtractor={({ name }) => name}
          ListEmptyComponent={
            query.data ? (
              <EmptyState
                description={t('settings.hours.noTimeZoneDescription')}
                icon={SearchX}
                title={t('settings.hours.noTimeZoneTitle')}
                tone="neutral"
              />
            ) : (
              <QueryPlaceholder errorTitle={t('settings.hours.timeZonesFailed')} query={query} />
            )
          }
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item: { name, utc_offset_minutes } }) => (
            <ListRow
              description={name}
              isSelected={name === selectedName}
              onPress={() => {
                onSelect(name);
                controller.closeThen(() => setSearchText(''));
              }}
              title={formatCity(name)}
              value={formatUtcOffset(utc_offset_minutes)}
            />
          )}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { flexShrink: 1, height: 440 },
});
