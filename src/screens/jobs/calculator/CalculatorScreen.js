import {useState} from 'react';
import SearchBox from '~components/controls/SearchBox';
import Hint from '~components/feedback/Hint';
import Card from '~components/layout/Card';
import ListScreen from '~components/layout/ListScreen';
import ScreenHeader from '~components/layout/ScreenHeader';
import {ROUTES} from '~constants/routes';
import {useCurrency} from '~context/CurrencyContext';
import {useDialog} from '~context/DialogContext';
import {getJobTitle} from '~domain/job';
import {hasAllWords, toSearchText, toSearchWords} from '~domain/search';
import {joinDetails} from '~domain/text';
import useJob from '~hooks/useJob';
import useSave from '~hooks/useSave';
import {updateJob} from '~redux/slices/jobsSlice';
import EquipmentKindSheet from '~screens/equipment/components/EquipmentKindSheet';
import PriceItemSheet from '~screens/pricing/components/PriceItemSheet';
import CalculatorFooter from './components/CalculatorFooter';
import CalculatorRow from './components/CalculatorRow';
import useCalculator from './useCalculator';

const MIN_FILTERED_ITEM_COUNT = 12;

/**
 * With the `jobId` param it saves the work to that job. With `draftJob` and
 * `work` it returns the new work to the job form.
 */
const CalculatorScreen = ({navigation, route}) => {
  const {jobId, draftJob, work: initialWork} = route.params;
  const job = useJob(jobId) ?? draftJob;
  const [query, setQuery] = useState('');
  const {openSheet} = useDialog();
  const {formatCents} = useCurrency();
  const save = useSave();
  const calculator = useCalculator({
    job,
    initialWork,
    commitWork: (work, showError) =>
      draftJob ? true : save(updateJob({jobId, work}), showError),
    onDone: work =>
      draftJob
        ? navigation.popTo(ROUTES.jobForm, {work}, {merge: true})
        : navigation.goBack(),
  });
  const {tasks, equipmentKinds, quantityTexts, setQuantityText} = calculator;
  const words = toSearchWords(query);
  const baseLine = job.lines.find(line => line.source === 'jobType');
  const typeText = baseLine
    ? `${job.jobTypeName} ${formatCents(baseLine.unitPayCents)}`
    : job.jobTypeName;

  const addCatalogItem = async (Sheet, props) => {
    const item = await openSheet(Sheet, {...props, initialName: query.trim()});
    if (item) {
      setQuantityText(item.id, '1');
      setQuery('');
    }
  };

  const createSection = (title, items, action) => {
    const data =
      words.length === 0
        ? items
        : items.filter(item => hasAllWords(toSearchText([item.name]), words));
    const reason = items.length === 0 ? 'Nothing here yet' : 'Nothing matches';
    const footer = data.length === 0 && (
      <Card>
        <Hint>{`${reason}. Tap ${action.label} to add one.`}</Hint>
      </Card>
    );
    return {key: title, title, data, action, footer};
  };

  return (
    <ListScreen
      header={
        <ScreenHeader
          title="Calculator"
          subtitle={joinDetails(typeText, getJobTitle(job))}
          exitButton="close">
          {tasks.length + equipmentKinds.length >= MIN_FILTERED_ITEM_COUNT && (
            <SearchBox
              label="Find a task or equipment"
              value={query}
              onChange={setQuery}
            />
          )}
        </ScreenHeader>
      }
      sections={[
        createSection('Tasks', tasks, {
          label: 'New task',
          onPress: () => addCatalogItem(PriceItemSheet, {kind: 'task'}),
        }),
        createSection('Equipment', equipmentKinds, {
          label: 'New equipment',
          onPress: () => addCatalogItem(EquipmentKindSheet),
        }),
      ]}
      renderRow={item => (
        <CalculatorRow
          item={item}
          pricedJob={calculator.pricedJob}
          quantityText={quantityTexts[item.id]}
          onChange={text => setQuantityText(item.id, text)}
        />
      )}
      footer={<CalculatorFooter calculator={calculator} />}
    />
  );
};

export default CalculatorScreen;
