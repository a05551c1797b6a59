import { checkAndroidConfig } from './checkAndroidConfig';
import { checkAutolinking } from './checkAutolinking';
import { checkBundles } from './checkBundles';
import { checkContractNames } from './checkContractNames';
import { checkIosConfig } from './checkIosConfig';
import { checkSwiftSyntax } from './checkSwiftSyntax';
import { withPrebuiltCopy } from './support/prebuild';

/** `check` returns one message for each problem. An exception also fails it. */
function runCheck(name: string, check: () => string[]): void {
  let problems: string[];
  try {
    problems = check();
  } catch (error) {
    problems = [String(error)];
  }

  console.log(`${problems.length === 0 ? 'PASS' : 'FAIL'} ${name}`);
  for (const problem of problems) console.log(`  ${problem}`);
  if (problems.length > 0) process.exitCode = 1;
}

runCheck('Swift syntax', checkSwiftSyntax);
runCheck('Contract names', checkContractNames);
runCheck('Generated projects', () =>
  withPrebuiltCopy((projectRoot) => [
    ...checkAutolinking(projectRoot),
    ...checkAndroidConfig(projectRoot),
    ...checkIosConfig(projectRoot),
  ]),
);
runCheck('Production bundles', checkBundles);
