import type { Draft } from '../format';
import { joinLines } from '../lines';
import { anyOf, exactly } from '../patterns';

const MEDIA = anyOf(`
  Stickers?|Photos?|Videos?|Voice message|Audio|File|Contact|Albums?|Notes?|Gift
  スタンプ|写真|画像|動画|ボイスメッセージ|ファイル|連絡先|アルバム|ノート|プレゼント
  貼圖|照片|圖片|影片|語音訊息|檔案|聯絡資訊|相簿|記事本|贴图|图片|视频|文件
  스티커|사진|동영상|음성메시지|파일|สติกเกอร์|รูป|วิดีโอ|ข้อความเสียง|ไฟล์|Stiker|Foto
`);

const PLACEHOLDER = exactly(String.raw`
  \[${MEDIA}\]
  \[(?:Location|位置情報|位置資訊|Albums?|アルバム)\].{0,300}
  ☎.{0,30}\d:\d\d
  ☎.{0,30}(?:Missed call|[Cc]ancell?ed (?:the )?call|No answer|不在着信|通話|來電|통화|โทร).{0,20}
`);
const BARE_PLACEHOLDER = new RegExp(`^${MEDIA}$`);

export const UNSENT =
  /^.{0,80}(?: unsent a message\.?|メッセージの送信を取り消しました|已收回訊息)$/;

const OWN_GROUP_EVENT = exactly(`
  (?:joined|left|invited .{1,200} to) the (?:group|chat)
  が(?:グループに)?参加しました|が(?:グループを)?退[会出]しました|が.{1,200}招待しました
`);

export function typedInLine({ speaker, lines }: Draft): string {
  const text = joinLines(lines);
  if (PLACEHOLDER.test(text)) return '';
  if (text.startsWith(speaker) && OWN_GROUP_EVENT.test(text.slice(speaker.length).trim()))
    return '';
  // A message of several lines is quoted as a spreadsheet cell is.
  const isQuoted = text.startsWith('"') && text.endsWith('"') && text.includes('\n');
  return isQuoted ? text.slice(1, -1).replace(/""/g, '"').trim() : text;
}

/** On a computer, media is named without brackets. */
export function typedInLineDesktop(draft: Draft): string {
  const text = typedInLine(draft);
  return BARE_PLACEHOLDER.test(text) ? '' : text;
}
