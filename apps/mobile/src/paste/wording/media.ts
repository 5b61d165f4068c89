import { recurring } from '../speakers';
import { anyOf, exactly } from './patterns';

/** What an export calls an attachment. */
const MEDIA = anyOf(String.raw`
  (?:view once )?(?:video|voice) (?:note|message)|view once (?:photo|video)
  (?:multi)?m[eéèí]di[aeáj]\S{0,6}|medya|mitjans|image[nm]?|immagine|photo|foto|v[ií]d[eé]o|[aá]udio|gif
  sticker|figurinha|autocollant|do[ck]ument[oe]?|contact card|vcard
  bild|afbeelding|kontaktkarte|videonachricht|tarjeta de contacto|cartão do contato|nota de v[ií]deo
  archivo|arquivo|ficheiro|fichier|vedlegg|pliki|gambar|stiker|görüntü|ses|çıkartma|phương tiện
  мед[иі]а\S{0,8}|файл|изображение|видео|аудио\S{0,4}|стикер|документ|πολυμέσ\S{1,2}
  ה?מדיה|התמונה|סרטון הווידאו|השמע|סטיקר|الوسائط|الصورة|الفيديو|الملصق|المقطع الصوتي|رسانه|मीडिया
  メディア|画像|媒[体體]|[图圖][片像]|视频|影片|音[频訊]|[贴貼][图圖]|미디어|สื่อ
`);

/** How it says that one was left out of the export. */
const OMITTED = anyOf(String.raw`
  omitted|omitid[oa]s?|omitió|omise?s?|omess[oaie]|omesos|absente?|ocult[oa]|ocultad[oa]|não revelado
  weggelassen|ausgeschlossen|weggelaten|utelämna\S{1,2}|udeladt|utelatt|uten|jätet\S{2,4} pois
  pominięto|vynech\S{2,4}|hiányzó|elhagyva|izostavljen|dahil edilmedi|atlan\S{2,3}|tidak disertakan
  dikecualikan|bỏ qua|без|пропущен\S?|отсутствует|опущен\S?|εξαίρεση|παραλείφθηκ\S{1,2}
  לא נכללה|הושמטה?|تم استبعاد|لم يتم إدراج|حذف شد|के बिना|なし|含まれていません|省略|忽略|略去|제외됨|생략
  ไม่มี|ถูกลบ
`);

/** How it says that one came with the export. */
const ATTACHED = anyOf(`
  file attached|archivo adjunto|(?:arquivo|ficheiro) anexado|Datei angehängt|fichier joint
  file allegato|bestand bijgevoegd|bifogad fil|fil vedhæftet|fil vedlagt|załączony plik|dosya ekli
  file terlampir|файл добавлен|קובץ מצורף|الملف مرفق|添付ファイル|ファイル添付|附件檔案|文件附件|파일 첨부됨
`);

const FILE = String.raw`[^<>]{1,200}\.\w{2,5}`;
const NAMES_MEDIA = new RegExp(`(?:^|[^a-z])${MEDIA}(?![a-z])`, 'i');
const SAYS_OMITTED = new RegExp(`(?:^|[^a-z])${OMITTED}(?![a-z])`, 'i');
const NAMES_FILE = new RegExp(String.raw`^(?:attached: |[^:：]{2,24}[:：] ?\d{8}-)${FILE}$`);

export const DOCUMENT =
  /^[^:?!]{1,200}\.(?:pdf|docx?|xlsx?|pptx?|od[ts]|txt|csv|zip|vcf|epub)(?: • \d{1,5} \S{1,12})?$/i;

export const ATTACHED_FILE = exactly(
  String.raw`[A-Z]{3}-\d{8}-WA\d{4}\.\w{0,5} \([^()]{2,40}\)|${FILE} (?:\(${ATTACHED}\)|<(?:attached|angehängt|adjunto|anexado)>)`,
  'i'
);

/** `image omitted`, as an iPhone writes it, with the name of the file if it is a document. */
export const OMISSION = exactly(
  `(?:${FILE}(?: • [^•]{1,20})? )?${MEDIA} ?已?${OMITTED}|لم يتم إدراج ${MEDIA}`,
  'i'
);

/** Whether the words in a pair of angle brackets stand for an attachment. */
export function isMediaNote(note: string): boolean {
  if (NAMES_FILE.test(note)) return true;
  // The English wording is known exactly, so `<embarrassing photo omitted>` is somebody's joke.
  if (note.includes('omitted')) return OMISSION.test(note);
  return NAMES_MEDIA.test(note) && SAYS_OMITTED.test(note);
}

/** In a language with no listed wording, the placeholder gives itself away by coming back. */
export function unlistedPlaceholders(messages: readonly string[]): Set<string> {
  const notes = messages.filter(text => /^<[^a-z\d<>][^<>]{0,30} [^<>]{2,30}>$/.test(text));
  return recurring(notes.some(note => isMediaNote(note.slice(1, -1))) ? [] : notes);
}

const KIND = anyOf(`
  Stickers?|Photos?|Image|Videos?|GIF|(?:Voice|Video|Photo) [Mm]essage|Audio|File|Contact|Albums?|Foto|Stiker
  スタンプ|写真|画像|動画|ボイスメッセージ|ファイル|連絡先|アルバム|ノート|プレゼント|Фото|Фотография|Видео
  貼圖|照片|圖片|影片|語音訊息|檔案|聯絡資訊|相簿|記事本|贴图|图片|视频|文件|语音|(?:动画)?表情
  스티커|사진|동영상|음성메시지|파일|สติกเกอร์|รูป|วิดีโอ|ข้อความเสียง|ไฟล์
`);
const REFERS_TO = anyOf(`
  In reply to|Reply to|Forwarded from|В ответ на|Переслано от|Переслано из|У відповідь|(?:Als )?Antwort (?:an|auf)
  Weitergeleitet von|En respuesta a|Reenviado de|En réponse à|Transféré de|In risposta a|Inoltrato da
  Em resposta a|Encaminhad[oa] de
`);

/** Spaces inside the brackets mark a tag out in any language. */
export const TAG = exactly(String.raw`
  \[(?:${KIND}|Notes?|Gift|Poll|Voice|Live [Ll]ocation|${REFERS_TO} .{1,130}| [^a-z\]][^\]]{1,200} )\]
  \[(?:(?:\S{1,16} )?(?:Sticker|Стикер)|(?:File|Poll) ?: .{1,200})\]
  \[(?:Location|位置情報|位置資訊|Albums?|アルバム)\].{0,300}
`);

/** What stands for an attachment in text copied from a window. */
export const BARE_MEDIA = exactly(String.raw`
  ${KIND}|Forwarded|Attachment file type: \w{1,20}|This message responded to an earlier message
  (?:[/~].{0,200}/)?[Aa]ttachments/${FILE}
`);

export const EDIT_MARK = / ?\((?:edited|bearbeitet|editado|modifié|modificato|изменено|編集済)\)$/;

/** Opens the list of what came with a message, which runs to the message's end. */
export const EXTRAS = /^(?:\{(?:Attachments|Embed|Stickers|Reactions)\}|Tapbacks:|Reactions:)$/;

/** `[edited, 1 attachment]` before a message, `(- Sam: 👍 -)` below it, or a link to its file. */
export const EXPORTER_NOTE =
  /^\[(?:(?:reply to [^\]]{1,90}\d|edited|\d{1,3} attachments?)(?:, )?){1,3}\]|^\(- .{1,300} -\)$|!?\[[^[\]]{0,200}\]\(\.\/media\/[^()]{1,300}\)/g;
