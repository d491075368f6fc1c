import {DOMAIN_CASES, type CaseResult, type DomainCase} from './domainCases';

/** The Hermes VM's global output function. */
declare function print(text: string): void;

function runCase(domainCase: DomainCase): CaseResult {
  try {
    return {value: domainCase.run()};
  } catch (error) {
    return {error: String(error)};
  }
}

print(JSON.stringify(DOMAIN_CASES.map(runCase)));
