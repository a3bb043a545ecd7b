import {createRoot} from 'react-dom/client';
import App from '~App';
import applyFontScale from './applyFontScale';
import ControlPanel from './ControlPanel';
import {getOption} from './options';
import createPreviewServices from './standIns/createPreviewServices';
import './preview.css';

applyFontScale(Number(getOption('fontScale')));

createPreviewServices().then(services => {
  createRoot(document.getElementById('app')).render(
    <App services={services} />,
  );
  createRoot(document.getElementById('panel')).render(<ControlPanel />);
});
