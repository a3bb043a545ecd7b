import MessageSquare from 'lucide-react-native/icons/message-square';
import {useSelector} from 'react-redux';
import {useDialog} from '~context/DialogContext';
import {formatDate, formatTime} from '~domain/dateFormat';
import {getSurveyValues, renderTemplate} from '~domain/messageTemplate';
import {selectSettings} from '~redux/selectors/settingsSelectors';
import {markSurveySent} from '~redux/slices/jobsSlice';
import useCustomerSms from './useCustomerSms';
import useSave from './useSave';

const useSurveySms = () => {
  const {surveySmsEnabled, surveyTemplate} = useSelector(selectSettings);
  const {confirmAction} = useDialog();
  const textCustomer = useCustomerSms();
  const save = useSave();

  const confirmRepeat = sentAt =>
    confirmAction({
      icon: MessageSquare,
      title: 'Send the survey text again?',
      message: `You sent it on ${formatDate(sentAt)} at ${formatTime(sentAt)}.`,
      confirmLabel: 'Send again',
    });

  const sendSurvey = async job => {
    if (
      job.surveySmsSentAt !== null &&
      !(await confirmRepeat(job.surveySmsSentAt))
    ) {
      return;
    }
    const body = renderTemplate(surveyTemplate, getSurveyValues(job));
    if ((await textCustomer(job, body)) === 'sent') {
      await save(markSurveySent({jobId: job.id}));
    }
  };

  /**
   * Sends the survey text of a job just completed, if it is on and possible.
   */
  const offerSurvey = async job => {
    if (surveySmsEnabled && job.customerPhone) {
      await sendSurvey(job);
    }
  };

  return {sendSurvey, offerSurvey};
};

export default useSurveySms;
