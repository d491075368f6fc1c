import {isDeepStrictEqual} from 'node:util';
import {DOMAIN_CASES, type CaseResult} from '../test/hermes/domainCases';
import {runOnHermes} from './runOnHermes';

const results: CaseResult[] = JSON.parse(
  runOnHermes('test/hermes/printCaseResults.ts'),
);

let failedCount = 0;
DOMAIN_CASES.forEach((domainCase, index) => {
  const expected: CaseResult = {
    value: 'expected' in domainCase ? domainCase.expected : domainCase.run(),
  };
  if (!isDeepStrictEqual(results[index], expected)) {
    failedCount += 1;
    console.error(`FAIL ${domainCase.name}`);
    console.error(`  expected: ${JSON.stringify(expected)}`);
    console.error(`  actual:   ${JSON.stringify(results[index])}`);
  }
});

console.log(
  `${DOMAIN_CASES.length - failedCount} passed, ${failedCount} failed`,
);
process.exitCode = failedCount === 0 ? 0 : 1;
