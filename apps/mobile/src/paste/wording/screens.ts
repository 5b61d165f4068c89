import { shapePattern } from '../lines';
import { AT } from './calendar';
import { SOMEONE } from './exports';
import { anyOf, exactly } from './patterns';

const STATUS = anyOf(`
  Sent|Read|Seen|Opened|Received|Edited|Sending|(?:Not )?Delivered|Liked|Gesendet|Zugestellt|Gelesen|Gesehen
  Envoyé|Distribué|Remis|Lu|Vu|Enviad[oa]|Entregado|Entregue|Leído|Lid[oa]|Visto|Inviato|Consegnato|Letto
  Visualizzato|Verzonden|Afgeleverd|Bezorgd|Gelezen|Отправлено|Доставлено|Прочитано|既読|配信済み|已[读讀]|已送[达達]|읽음
`);

const AGO = String.raw`(?:Now|[Jj]ust now|\d\d?[mhdw](?: ago)?|\d\d? (?:min|minute|hr|hour|day|week)s? ago)`;
export const TICKS = '[✓✔√/]{1,2}';

/** What an app puts beside a message: its status, perhaps with a stamp, or a button. */
export const RECEIPT = shapePattern(
  String.raw`(?:${STATUS}(?: by [A-Z]\S{1,30})?(?::? (?:${AT} )?(?:[§¤]|${AGO}))?|${AGO}|♡|Call (?:back|again)|(?:§ ?)?${TICKS}|(?:[§¤]|${AGO}|\d\d? min) [•·] (?:SMS|MMS|RCS|${STATUS}))$`
);

/** The hint in the typing box. */
export const TYPING_HINT = exactly(String.raw`
  (?:(?:Type|Send|Write|Start) (?:a |your )?(?:new )?(?:[Mm]essage|[Cc]hat)(?: here)?|(?:Your m|M)essage) ?(?:\.\.\.|…)?
  Say something(?:\.\.\.|…)|iMessage|(?:Text|RCS|SMS|Chat|Signal) [Mm]essage(?: ?[•·(] ?(?:SMS|RCS)\)?)?|Aa|Message (?:[@#]\S{1,40}|\S{1,30}(?:\.\.\.|…))
  (?:Nachricht(?: [a-z]{4,8}en)?|Mensaje|Mensagem|Messaggio|Bericht|Сообщение|メッセージを入力|메시지 입력)(?:\.\.\.|…)?
  [A-ZÀ-Ý]\S{2,12} (?:eine Nachricht|un mensaje|un message|uma mensagem|un messaggio|een bericht)(?:\.\.\.|…)?
`);

const THING = '(?:photo|video|answer|prompt|profile|message|story|comment|reel|post|voice prompt)';

/** An app reports in the third person, or says what to tap. People write "I" and "my". */
export const SCREEN_NOTICE = exactly(String.raw`
  (?:${SOMEONE}(?:liked|commented on|replied to|reacted to)|Liked|Replied to|Reacted to) (?:your|their|an?|\S{1,30}['’]s?) ${THING}
  ${SOMEONE}(?:replied to (?:you|yourself|themselves|[A-Z]\S{1,30})|reacted \S{1,12} to .{1,60}|is typing(?:\.\.\.|…)?)
  ${SOMEONE}(?:(?:unsent|deleted|pinned) a message(?: to this channel\..{0,100})?|sent an attachment|started the chat)
  .{1,70} started a call(?: that lasted .{1,30})?\.(?: — .{4,56})?|You have \d\d? hours to [^!?]{1,30}|You missed a call from .{1,160}|Missed audio call
  (?:Liked|Loved|Laughed at|Emphasi[sz]ed|Disliked|Questioned) [“"].{1,300}[”"]|.{1,40} has notifications silenced
  (?:Double[ -]tap|Tap(?: and hold)?|Press and hold|Swipe(?: up)?|Click) (?:\S{1,3} )?to [^!?]{1,40}
  (?:Texting|RCS chat|Chatting) with [A-Z+][^!?]{1,40}|.{0,40}[Ee]nd-to-end encrypted(?:\..{1,160})?|\d{1,3} (?:[Rr]epl(?:y|ies)|(?:unread|new) messages?)
  It['’]s your (?:turn|move) to \w{3,9}|\S{1,30}['’]s Opening Move|You['’]re (?:now )?(?:friends|connected) on \w{3,12}
  You replied|Click to see attachment|Add Reaction|Original message was deleted|New [Mm]essages?|Enter|TEXT|Learn [Mm]ore|Get [Rr]ead [Rr]eceipts
`);

/** Captures the match's name. Most languages borrow the word, and put the name and date after it. */
export const MATCHED = exactly(
  String.raw`
  (?!(?:I|We) )(?:\S{2,7} ){1,3}match\S{0,3} \S{1,4} ([^\s!?]{1,30}(?: [^\s!?]{1,30})??) \S{2,3} (?:\S{3,9} )?\d[^!?]{2,20}\d
  You matched with ([^\s!?]{1,30})
  `,
  'i'
);

/** The status bar, buttons, tabs and presence, which stand only above and below a chat. */
export const CHROME = exactly(
  String.raw`
  (?:(?:[.:•]?[il1!|]{2,4}|[345]G\+?|LTE|Wi-?Fi|\d{1,3}%?|[<>‹›←〈〉•·.…⋮+@=&)×-]{1,4})(?: |$)){1,5}
  (?:(?:Back|Chats?|Profile?|Perfil|Messages|Matches|Details|View profile|Instagram|Verified|GIF|Send) ?){1,3}
  (?:Verizon|AT&T|T-Mobile|Vodafone|EE|O2)(?: \S{2,5})?
  \S{1,6} followers.{0,30}|You (?:don.t )?follow each other.{0,20}|\S{1,30} · Instagram
  (?:s?he|they)/\w{2,4}|\d{1,3}% \w{1,12}|\d{1,5} ?(?:k?m|mi|miles?|ft|feet) away
  Online|Typing(?:\.\.\.|…)?|Active (?:now|today|yesterday|${AGO})|Last seen .{1,40}|(?:Tap|Click) here for .{1,20}|en línea|en ligne|в сети
  `,
  'i'
);
