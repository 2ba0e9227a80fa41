import {createRoot} from 'react-dom/client';
import {App} from '../../src/App';
import {browserPlatform} from './browserPlatform';
import './preview.css';

createRoot(document.getElementById('root')!).render(
  <App platform={browserPlatform} />,
);
