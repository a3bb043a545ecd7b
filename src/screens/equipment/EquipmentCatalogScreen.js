import Plus from 'lucide-react-native/icons/plus';
import Router from 'lucide-react-native/icons/router';
import {useSelector} from 'react-redux';
import Amount from '~components/base/Amount';
import Button from '~components/controls/Button';
import EmptyView from '~components/feedback/EmptyView';
import Hint from '~components/feedback/Hint';
import ListRow from '~components/layout/ListRow';
import ListScreen from '~components/layout/ListScreen';
import ScreenHeader from '~components/layout/ScreenHeader';
import {useDialog} from '~context/DialogContext';
import {EQUIPMENT_CATEGORY_LABELS} from '~domain/catalog';
import {selectEquipmentKinds} from '~redux/selectors/catalogSelectors';
import {EQUIPMENT_CATEGORY_ICONS} from './categoryIcons';
import EquipmentKindSheet from './components/EquipmentKindSheet';

const EquipmentCatalogScreen = () => {
  const kinds = useSelector(selectEquipmentKinds);
  const {openSheet} = useDialog();

  const renderRow = kind => (
    <ListRow
      icon={EQUIPMENT_CATEGORY_ICONS[kind.category]}
      title={kind.name}
      subtitle={EQUIPMENT_CATEGORY_LABELS[kind.category]}
      value={
        kind.payCents ? <Amount cents={kind.payCents} /> : <Hint>No pay</Hint>
      }
      hasChevron
      onPress={() => openSheet(EquipmentKindSheet, {kind})}
    />
  );

  return (
    <ListScreen
      header={
        <ScreenHeader
          title="Equipment catalog"
          subtitle="What you install, and its pay"
        />
      }
      sections={[{key: 'kinds', data: kinds}]}
      renderRow={renderRow}
      footer={
        <Button
          label="Add equipment"
          icon={Plus}
          onPress={() => openSheet(EquipmentKindSheet)}
        />
      }>
      {kinds.length === 0 && (
        <EmptyView
          icon={Router}
          title="No equipment yet"
          message="Add the modems, routers and boxes you install. Each then takes one tap on a job."
        />
      )}
    </ListScreen>
  );
};

export default EquipmentCatalogScreen;
