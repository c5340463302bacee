import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Amenity, type RoomResponse } from '../../api/generated';
import AppText from '../../components/AppText';
import HorizontalList from '../../components/HorizontalList';
import Row from '../../components/Row';
import { colors, radii, spacing } from '../../constants/theme';
import { useFontScale } from '../../hooks/useFontScale';
import { AmenityCell, NextFreeCell, PriceCell, RoomCell } from './ComparisonCells';

const MIN_LABEL_WIDTH = 66;
const MIN_COLUMN_WIDTH = 74;
const FOUR_DIGIT_PRICE_COLUMN_WIDTH = 96;

interface ComparisonTableProps {
  providerId: string;
  rooms: RoomResponse[];
  date: string;
  selectedRoomId: string | undefined;
  onSelect: (roomId: string) => void;
}

interface ComparisonRow {
  label: string;
  renderCell: (room: RoomResponse, isSelected: boolean) => ReactNode;
}

export default function ComparisonTable({
  providerId,
  rooms,
  date,
  selectedRoomId,
  onSelect,
}: ComparisonTableProps) {
  const { t } = useTranslation();
  const windowWidth = useWindowDimensions().width;
  const fontScale = useFontScale();
  const minColumnWidth = rooms.some((room) => room.hourlyHKD >= 1000)
    ? FOUR_DIGIT_PRICE_COLUMN_WIDTH
    : MIN_COLUMN_WIDTH;
  const width = Math.max(
    windowWidth - 2 * spacing.medium,
    (MIN_LABEL_WIDTH + minColumnWidth * rooms.length) * fontScale,
  );
  const amenities = Object.values(Amenity).filter((amenity) =>
    rooms.some((room) => room.amenities.includes(amenity)),
  );
  const rows: ComparisonRow[] = [
    {
      label: '',
      renderCell: (room, isSelected) => (
        <RoomCell room={room} isSelected={isSelected} onPress={() => onSelect(room.id)} />
      ),
    },
    {
      label: t('profile.perHour'),
      renderCell: (room, isSelected) => (
        <PriceCell room={room} rooms={rooms} isSelected={isSelected} />
      ),
    },
    {
      label: t('profile.capacity'),
      renderCell: (room) => <AppText variant="bodyStrong">{room.capacity}</AppText>,
    },
    {
      label: t('profile.nextFree'),
      renderCell: (room) => <NextFreeCell providerId={providerId} room={room} date={date} />,
    },
    ...amenities.map((amenity) => ({
      label: t(`codes.amenity.${amenity}`),
      renderCell: (room: RoomResponse) => <AmenityCell room={room} amenity={amenity} />,
    })),
  ];

  return (
    <HorizontalList>
      <View style={{ width }}>
        {rows.map(({ label, renderCell }, index) => (
          <Row key={label} gap={0} align="stretch">
            <View style={[styles.label, index > 0 && styles.divided]}>
              <AppText variant="label" color="contentSecondary">
                {label}
              </AppText>
            </View>
            {rooms.map((room) => {
              const isSelected = room.id === selectedRoomId;
              const selectedStyle = [
                styles.selected,
                index === 0 && styles.selectedTop,
                index === rows.length - 1 && styles.selectedBottom,
              ];
              return (
                <Pressable
                  key={room.id}
                  accessible={false}
                  onPress={() => onSelect(room.id)}
                  style={[styles.cell, index > 0 && styles.divided, isSelected && selectedStyle]}
                >
                  {renderCell(room, isSelected)}
                </Pressable>
              );
            })}
          </Row>
        ))}
      </View>
    </HorizontalList>
  );
}

const styles = StyleSheet.create({
  label: { width: '23%', justifyContent: 'center', paddingRight: spacing.tiny },
  cell: {
    flex: 1,
    minHeight: 44,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    paddingVertical: spacing.tiny,
  },
  divided: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.outlineSubtle },
  selected: {
    borderLeftWidth: 1.5,
    borderRightWidth: 1.5,
    borderLeftColor: colors.accent,
    borderRightColor: colors.accent,
    backgroundColor: colors.accentContainer,
  },
  selectedTop: {
    borderTopWidth: 1.5,
    borderTopColor: colors.accent,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  selectedBottom: {
    borderBottomWidth: 1.5,
    borderBottomColor: colors.accent,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
