import {Children} from 'react';
import {View} from 'react-native';
import CardSegment from './CardSegment';

/** A card of a few rows. Long lists use ListScreen. */
const ListCard = ({children}) => (
  <View>
    {Children.toArray(children).map((row, index, rows) => (
      <CardSegment
        key={row.key}
        isFirst={index === 0}
        isLast={index === rows.length - 1}>
        {row}
      </CardSegment>
    ))}
  </View>
);

export default ListCard;
