import {joinTerms} from '../joinTerms';

export const TOTALLY: string =
  '(?:100%|100 percent|completely|totally|perfectly|absolutely|entirely|fully|utterly)';

export const MARKET: string = joinTerms(
  'world|country|nation|city|town|region|area|county|state|industry|market|business',
  'village|valley|neighbou?rhood|planet|uk|us|usa|america|britain|europe|london',
);

export const IN_MARKET: string = joinTerms(
  `(?:in|on|across) (?:the |this |our |all of )?(?:whole |entire )?${MARKET}`,
  'ever(?=[.!]|$)|around(?! (?:the|\\d|noon|lunch))|anywhere|on earth|nationwide|for miles|ever made',
  "money can buy|you(?:'ll| will| can)(?: ever)? (?:find|taste|have|eat|get|try|see|own|wear|meet|use|buy|experience)|of its kind",
);

export const BUSINESS: string = joinTerms(
  '(?:shop|store|cafe|restaurant|salon|barber|spa|clinic|dentist|gym|studio|school)s?',
  '(?:garage|agent|brand|provider|supplier|retailer|seller|dealer|florist|roaster)s?',
  '(?:plumber|cleaner|builder|installer|tutor|trainer|specialist|firm|chain|place)s?',
  '(?:baker|agenc|compan|academ)(?:y|ies)|practices?|pizzerias?|mechanics?|products?',
  '(?:courier|tradesman|groomer|contractor|caterer|photographer|hotel|app|service|course)s?',
);

export const OFFERING: string = joinTerms(
  'quality|service|results?|value|care|ingredients|materials|craftsmanship|equipment',
  'coffee|pizza|food|bread|burgers?|cakes?|beans|treatments?|facilities|technology',
  'teachers|instructors|coaches|stylists|expertise|selection|performance|taste|flavou?r',
);

export const COMPETITOR: string = joinTerms(
  '(?:the |our |any |all |most |every )?(?:of (?:the|our) )?(?:competitors?|competition|rivals?)',
  `(?:(?:any|every|all|most|all the|the) )?other (?:[a-z]{2,12} )?${BUSINESS}`,
  `(?:the |any |most )?(?:big|leading|ordinary|high street|supermarket|chain|name) (?:name )?${BUSINESS}`,
  '(?:your|the) (?:average|typical|usual) [a-z]{3,12}|(?:chain|supermarket|ordinary|rival|competing) [a-z]{3,12}',
  'any other|any(?:one|body|where) else|every(?:one|body) else|the rest(?! of)',
);

export const CONDITION: string = joinTerms(
  'cancer|tumou?rs?|diabetes|diseases?|illness(?:es)?|infections?|virus(?:es)?|covid',
  'colds|(?:common|a|your) cold|flu|coughs?|asthma|allerg(?:y|ies)|hay fever|sinusitis',
  'acne|eczema|psoriasis|rosacea|dermatitis|scars?|hair loss|baldness|dandruff|fungus',
  'arthritis|sciatica|pain|migraines?|headaches?|inflammation|osteoporosis|scoliosis',
  "anxiety|depression|insomnia|dementia|alzheimer's|adhd|autism|infertility|obesity",
  'burns|rash(?:es)?|wounds?|warts|aches|cramps|breakouts|fatigue|ailments|symptoms',
  '[a-z]{3,10}itis|gout|ptsd|pcos|vertigo|tinnitus|snoring|bloating|varicose veins|injuries',
  'ibs|constipation|reflux|ulcers?|hypertension|strokes|heart attacks?|cavities|decay',
  'blood pressure|blood sugar|cholesterol|cellulite|wrinkles|ag(?:e)?ing|hangovers?',
);

export const OUTCOME: string = joinTerms(
  'results?|success|satisfaction|returns?|profits?|income|rent|yields?|savings?|growth',
  'weight loss|fat loss|pass|job|placement|admission|approval|sale|improvement|relief',
  'place|offer|distinction|interview|leads|buyer|tenant|removal|delight',
  'grades?|scores?|rankings?|employment|fluency|outcomes?',
);

export const EXPERT: string = joinTerms(
  '(?:doctor|dermatologist|dentist|physician|p(?:a)?ediatrician|vet|veterinarian)s?',
  '(?:nutritionist|dietitian|pharmacist|scientist|surgeon|physio|expert)s?',
  'celebrit(?:y|ies)|(?:medical|health) professionals|hospitals?',
);

export const SHORT_PERIOD: string =
  '(?:\\d{1,2}|an?|one|two|three|four|five|six|seven|ten|a single|a few) (?:second|minute|hour|day|night|week|month|session|use|visit|treatment|application|wash|lesson)s?';
