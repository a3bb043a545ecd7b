import ChoiceRow from '~components/layout/ChoiceRow';
import ListCard from '~components/layout/ListCard';

const ColumnChoices = ({tableColumns, columns, onChange}) => {
  const options = tableColumns.map(({label, examples}, value) => ({
    value,
    label,
    detail: examples.join(' · '),
  }));
  return (
    <ListCard>
      <ChoiceRow
        title="Work order column"
        options={options}
        value={columns.workOrderIndex}
        onChange={workOrderIndex => onChange({...columns, workOrderIndex})}
      />
      <ChoiceRow
        title="Amount column"
        options={options}
        value={columns.amountIndex}
        onChange={amountIndex => onChange({...columns, amountIndex})}
      />
    </ListCard>
  );
};

export default ColumnChoices;
