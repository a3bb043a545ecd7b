import Calculator from 'lucide-react-native/icons/calculator';
import {useEffect, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useSelector} from 'react-redux';
import SegmentedControl from '~components/controls/SegmentedControl';
import AmountField from '~components/forms/AmountField';
import FormScreen from '~components/forms/FormScreen';
import {ROUTES} from '~constants/routes';
import {useCurrency} from '~context/CurrencyContext';
import {useToast} from '~context/ToastContext';
import {formatWeekdayDate} from '~domain/dateFormat';
import {validatePrice} from '~domain/fieldRules';
import {createJob, getJobTitle} from '~domain/job';
import {calculateJobTotal} from '~domain/jobPay';
import {applyWork, describeWork} from '~domain/jobWork';
import useJob from '~hooks/useJob';
import useSaveForm from '~hooks/useSaveForm';
import {selectJobTypes} from '~redux/selectors/catalogSelectors';
import {selectLastCreatedJob} from '~redux/selectors/jobSelectors';
import JobDetailFields from './components/JobDetailFields';
import JobTypeField from './components/JobTypeField';
import {
  createDraftJob,
  createSaveAction,
  listJobTypeChoices,
  toFormValues,
} from './jobFormValues';

const MODE_OPTIONS = [
  {value: false, label: 'To do'},
  {value: true, label: 'Already done'},
];

/**
 * Params: `jobId` to edit, `isAlreadyDone` to preset, `work` from the
 * calculator.
 */
const JobFormScreen = ({navigation, route}) => {
  const {jobId, isAlreadyDone = false, work} = route.params ?? {};
  const job = useJob(jobId);
  const jobTypes = listJobTypeChoices(useSelector(selectJobTypes), job);
  const lastJob = useSelector(selectLastCreatedJob);
  const {showToast} = useToast();
  const {formatCents} = useCurrency();

  const getJobType = id => jobTypes.find(type => type.id === id) ?? jobTypes[0];

  const [defaultValues] = useState(() => ({
    ...toFormValues(
      job ?? createJob({jobTypeId: getJobType(lastJob?.jobTypeId).id}),
    ),
    isAlreadyDone,
  }));

  const openNewJob = newJob => {
    const addAnotherJob = () => {
      navigation.popTo(ROUTES.mainTabs);
      navigation.push(ROUTES.jobForm, {
        isAlreadyDone: newJob.status === 'completed',
      });
    };
    navigation.replace(ROUTES.jobDetail, {jobId: newJob.id});
    showToast('Job saved', {
      action: {label: 'Add another', onPress: addAnotherJob},
    });
  };

  const form = useSaveForm({
    defaultValues,
    createAction: values =>
      createSaveAction({job, jobType: getJobType(values.jobTypeId), values}),
    onSaved: ({payload}) =>
      job ? navigation.goBack() : openNewJob(payload.job),
  });
  const {control, setValue} = form;

  useEffect(() => {
    if (work) {
      setValue('work', work, {shouldDirty: true});
    }
  }, [setValue, work]);

  const values = useWatch({control});
  const jobType = getJobType(values.jobTypeId);
  const draftJob = applyWork(
    createDraftJob({job, jobType, values}),
    values.work,
  );

  const openCalculator = jobTypeId =>
    navigation.navigate(ROUTES.calculator, {
      draftJob: createDraftJob({job, jobType: getJobType(jobTypeId), values}),
      work: values.work,
    });

  return (
    <FormScreen
      form={form}
      title={job ? 'Edit job' : 'New job'}
      subtitle={job ? getJobTitle(job) : formatWeekdayDate(Date.now())}
      headerContent={
        !job && (
          <SegmentedControl
            variant="header"
            label="Job status"
            options={MODE_OPTIONS}
            value={values.isAlreadyDone}
            onChange={value => setValue('isAlreadyDone', value)}
          />
        )
      }
      submitLabel={`Save · ${formatCents(calculateJobTotal(draftJob))}`}
      secondaryAction={{
        label: 'Add work',
        icon: Calculator,
        onPress: () => openCalculator(jobType.id),
      }}>
      <JobTypeField
        control={control}
        jobTypes={jobTypes}
        workDescription={describeWork(draftJob)}
        onSelectCustom={() => openCalculator(null)}
      />
      {jobType.isPayUnset && (
        <AmountField
          control={control}
          name="jobTypePay"
          label={`Base pay for ${jobType.name}`}
          hint="Saved to your prices. Enter 0 if it has none."
          validate={validatePrice}
        />
      )}
      <JobDetailFields
        control={control}
        isAlreadyDone={values.isAlreadyDone}
        hasNoteField={!job}
      />
    </FormScreen>
  );
};

export default JobFormScreen;
