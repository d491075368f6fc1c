import {checkAndroidProject} from './native/checkAndroidProject';
import {checkAutolinking} from './native/checkAutolinking';
import {checkCodegen} from './native/checkCodegen';
import {checkIdentity} from './native/checkIdentity';
import {checkIosResources} from './native/checkIosResources';
import {checkXcodeProject} from './native/checkXcodeProject';

/** Each check returns a summary, or throws at its first mismatch. */
const CHECKS: Record<string, () => string> = {
  Identity: checkIdentity,
  'Android project': checkAndroidProject,
  'Xcode project': checkXcodeProject,
  'iOS resources': checkIosResources,
  Autolinking: checkAutolinking,
  Codegen: checkCodegen,
};

for (const [name, runCheck] of Object.entries(CHECKS)) {
  console.log(`${name}: ${runCheck()}`);
}
