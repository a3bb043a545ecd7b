import Check from 'lucide-react-native/icons/check';
import Icon from '~components/base/Icon';
import ListCard from '~components/layout/ListCard';
import ListRow from '~components/layout/ListRow';
import Sheet from './Sheet';

/**
 * Closes with the `value` of one of `options`: [{value, label, detail, icon,
 * isDestructive}]. With `selectedValue` the options are radio buttons.
 */
const MenuSheet = ({title, options, selectedValue, onClose}) => {
  const hasSelection = selectedValue !== undefined;
  return (
    <Sheet title={title} onDismiss={onClose}>
      <ListCard>
        {options.map(({value, label, detail, icon, isDestructive}, index) => (
          <ListRow
            key={index}
            role={hasSelection ? 'radio' : 'button'}
            aria-checked={hasSelection ? value === selectedValue : undefined}
            icon={icon}
            title={label}
            titleColor={isDestructive ? 'danger' : 'text'}
            subtitle={detail}
            value={
              value === selectedValue && <Icon glyph={Check} color="success" />
            }
            onPress={() => onClose(value)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
};

export default MenuSheet;
