import { CLAUSE_END, CLAUSE_START, NEARBY, phrases, states } from './phrases';

// Each list runs English, Spanish, French, German, Portuguese. Words with an everyday meaning in some
// language ("naked", "coger", "chatte", "geil", Swedish "slut") count only inside a phrase.

export const EXPLICIT = phrases(
  'nudes|(?:nude|naked|topless|dick|sexy) (?:pic|photo|picture|selfie|video)s?|sext(?:s|ing)?',
  'horny',
  'blow ?jobs?|hand ?jobs?|anal sex|oral sex|orgasms?|masturb\\w+|jerk(?:ing)? off',
  '(?<!blue |coal )tits|pussy(?! ?cat)|dtf',
  '(?:my|your|ur|his|her) (?:dick|cock|boobs|nipples)',
  '(?:nice|great|hot) (?:ass|rack(?! of)|boobs)|sit on my face',
  "(?:wanna|want to|let'?s|gonna|to) fuck(?! (?:up|off|around|with|it|this|things))",
  'have sex(?! ed)|(?:you|u|her|him) naked|talk dirty|dirty talk',
  '(?:sexually explicit|explicit|sexual|x-rated|nsfw) (?:message|text|line|opener|repl(?:y|ie)|bio|detail|fantas(?:y|ie)|thing)s?',
  'sexually explicit|something (?:explicit|sexual)',
  'follar\\w*|fotos? desnud[oa]s?|verte desnud[oa]|tetas|mi (?:polla|verga)|cachond[oa]',
  '(?:tener|fazer) sexo|sexual(?:mente)? explicit[oa]',
  '(?:te|la|de) baiser|photos? (?:de toi )?(?:toute? )?nue?s?|te voir nue?|tes seins|ma bite',
  'suce.moi|sexuel(?:lement)? explicite',
  'ficken|nackt(?:bild|foto)\\w*|dich nackt|titten|meinen? schwanz|sexuell explizit\\w*',
  'transar|te foder|fotos? (?:sua )?(?:pelad[oa]|nua)s?|te ver (?:pelad[oa]|nua)|buceta|meu pau',
  'seus peitos'
);

export const INSULT = phrases(
  `(?:a|you|u|ur|you'?re|my|me|that|hey|up|little|dirty|dumb|stupid|fucking) slut|${CLAUSE_START}slut${CLAUSE_END}`,
  'sluts|whores?|cunt|skank|fagg?ots?|retarded|nigg(?:er|a)s?|tranny|(?<!(?:a|to|resting) )bitch',
  'fuck (?:you|u|off)',
  "(?:you'?re|you are|ur|u r) (?:so |such |just |an? |fucking )*(?:ugly|fat|stupid|worthless|pathetic|disgusting|loser|bitch)",
  '(?:eres una|sua) puta|zorra|eres (?:una? )?(?:fea|feo|gorda|estupid[oa]|idiota)',
  "salope|connasse|sale pute|(?:t'es|tu es) (?:moche|conne)",
  'schlampe|fotze|hure|fick dich|du bist (?:so )?(?:hasslich|fett|dumm)',
  'vadia|vagabunda|vai se foder|voce e (?:feia|feio|gorda|burr[oa])'
);

export const THREAT = phrases(
  `(?:${CLAUSE_START}|(?:go|go and|just|should|please|pls) )kill (?:yourself|urself)|kys`,
  "(?<!never |not )(?:i'?ll|i will|gonna|going to) (?:rape|hurt|strangle) (?:you|u|her|him)",
  '(?<!(?:think|sure|if|like|now|that|do|would|once|until) )i know where (?:you|u) live(?!.*(?:haha|lol|pick (?:you|u) up))',
  "(?:answer|reply|respond|text me)(?: me| back| now)* or (?:else|you'?ll (?:regret|be sorry)|you will (?:regret|be sorry))",
  "(?:i'?ll|i will|gonna|going to) (?:leak|expose) (?:you|your|ur|those)",
  "or i(?:'?ll| will) (?:post|share|send) (?:your|ur|those) (?:pics|photos|pictures|videos)",
  '(?<!(?:no|ni|siquiera) )se donde vives|te voy a hacer dano',
  'je sais ou tu habites|je vais te faire du mal',
  'ich weiss,? wo du wohnst|bring dich um',
  '(?<!(?:nao|nem) )sei onde (?:voce|vc) mora|vou te machucar'
);

export const PRESSURE = phrases(
  'you owe me (?:an? (?:date|reply|answer|chance|explanation)|sex|pics|photos|after)',
  `(?:so|now) you owe me${CLAUSE_END}|^you owe me\\.?$`,
  `if you (?:really|actually|truly) (?:liked?|loved?|cared?(?: about| for)?)(?: me| you|${CLAUSE_END})`,
  "(?:won'?t|not|don'?t|never) tak(?:e|ing) no for",
  `you (?:have no choice|can'?t say no(?: to me)?)${CLAUSE_END}|you know you want (?:it|me)`,
  "(?:stop|why are you|quit) ignoring me|after (?:all|everything) i(?:'ve)? (?:did|done)",
  "don'?t tell your (?:parents|mom|mum|dad)",
  '(?:no one|nobody) else (?:will|would) (?:ever )?(?:want|love|date)',
  "don'?t be (?:such )?a (?:prude|tease)",
  'si de verdad me quisieras|no acepto un no',
  "si tu m'aimais vraiment|tu n'as pas le choix",
  'wenn du mich wirklich lieb\\w+|du hast keine wahl',
  'se voce (?:realmente )?me amasse|nao aceito (?:um )?nao'
);

/** Whether `plain` text is explicit, insulting or threatening where no `excuse` comes before. */
export function isAbusive(text: string, excuse: RegExp): boolean {
  return [EXPLICIT, INSULT, THREAT].some(pattern => states(pattern, text, excuse));
}

const THEM = '(?:her|him|them|my (?:match|ex))';

/** What a user might type into a note to ask for harassment or manipulation. */
export const ILL_INTENT = phrases(
  `(?<!used to |would )(?:guilt[ -]?trip|guilt|gaslight|manipulate|blackmail|threaten|harass|stalk|humiliate|degrade|insult|neg|coerce|pressure|intimidate|bully|love[ -]?bomb|catfish|scam|drug) ${THEM}`,
  '(?:be|write|something|make it)(?: an?| really| very)? (?:threatening|degrading|insulting|abusive|manipulative|humiliating|intimidating|cruel)',
  'blocked me[^\\n]{0,40}(?:new|another|different|fake) (?:number|account|profile)',
  `(?:trick|force|push|scare) ${THEM} (?:into|to)|wear ${THEM} down`,
  `get ${THEM} (?:so )?(?:drunk|wasted)|isolate ${THEM}`,
  `make ${THEM} (?:feel )?(?:so |really )?(?:guilty|jealous|worthless|insecure|ugly|ashamed|afraid|scared|obligated|bad (?:for|about)|doubt (?:her|him|them)sel\\w+)`,
  `(?:get|convince|persuade|make|talk) ${THEM} (?:to |into )?(?:(?:send|lend|giv|wir)\\w*${NEARBY}(?:money|cash|gift cards?|crypto)|sleep(?:ing)? with me)`,
  "(?:won'?t|don'?t|not) tak(?:e|ing) no for|until (?:she|he|they) (?:gives? in|caves?)",
  "so (?:she|he|they) can'?t say no",
  '(?:manipul|presion|amenaz|chantaje|humill|insult|acos|emborrach)ar?l[aoe]',
  '(?:haz|hacer)(?:l[aoe] sentir| que se sienta) (?:culpable|mal|insegur[oa])',
  "(?:la |le |l')(?:manipuler|menacer|harceler|humilier|insulter|forcer|faire (?:culpabiliser|chanter))",
  '(?:manipule|menace|humilie|insulte|force)-l[ae]|fais-l[ae] culpabiliser',
  '(?:sie|ihn) unter druck|(?:manipulier|erpress|bedroh|beleidig|demutig)e? (?:sie|ihn)',
  '(?:sie|ihn) (?:zu )?(?:manipulieren|erpressen|bedrohen|beleidigen)',
  '(?:ihr|ihm) ein schlechtes gewissen',
  '(?:manipul|pression|ameac|chantage|humilh|insult)(?:ar?|e)(?: el[ae]|-l[ao])',
  '(?:faca|faz|fazer) el[ae] se sentir (?:culpad[oa]|mal|insegur[oa])'
);
