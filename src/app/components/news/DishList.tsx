import { useWindowDimensions, View } from 'react-native';

import { Text } from '../Text';

type Props = {
  /** One dish per line. */
  text: string;
  /** Limits the number and length of the dishes, for a card. */
  isExcerpt?: boolean;
};

const DISH_GAP = 6;
const MAX_EXCERPT_DISH_COUNT = 8;
const MAX_EXCERPT_LINES_PER_DISH = 4;

/** Separates the dishes with a gap, so that the second line of a wrapped dish does not read as another dish. */
export function DishList({ text, isExcerpt = false }: Props) {
  const { fontScale } = useWindowDimensions();
  const dishes = text.split('\n').filter((line) => line.trim() !== '');
  const isTruncated = isExcerpt && dishes.length > MAX_EXCERPT_DISH_COUNT;
  const visibleDishes = isTruncated ? [...dishes.slice(0, MAX_EXCERPT_DISH_COUNT), '…'] : dishes;
  return (
    <View style={{ gap: DISH_GAP * fontScale }}>
      {visibleDishes.map((dish, index) => (
        <Text key={index} selectable={!isExcerpt} numberOfLines={isExcerpt ? MAX_EXCERPT_LINES_PER_DISH : undefined}>
          {dish}
        </Text>
      ))}
    </View>
  );
}
