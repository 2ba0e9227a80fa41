import path from 'node:path';
import {ROOT_DIRECTORY} from '../../../dev/scripts/runCommand';
import {startServices} from '../../support/globalSetup';

export default function startServicesWithFontScaling() {
  const importSource = path.join(ROOT_DIRECTORY, 'dev/preview/fontScaling');
  return startServices({oxc: {jsx: {importSource}}});
}
