import { dropLeading } from '../lines';
import { anyOf } from '../patterns';

const TAG_TEXT = anyOf(String.raw`
  (?:In reply to|Reply to|Forwarded from|В ответ на|Переслано от|Переслано из|У відповідь) .{1,130}
  (?:Antwort an|Als Antwort auf|Weitergeleitet von|En respuesta a|Reenviado de) .{1,130}
  (?:En réponse à|Transféré de|In risposta a|Inoltrato da|Em resposta a|Encaminhad[oa] de) .{1,130}
  Photo|Video|Album|GIF|Audio|File|Contact|Poll|(?:Live )?[Ll]ocation|(?:Voice|Video) [Mm]essage
  (?:\S{1,16} )?(?:Sticker|Стикер)|(?:File|Poll) ?: .{1,200}|Foto|Фото|Фотография|Видео
`);

// Telegram pads the brackets round media with spaces, which marks them out in any language.
const TAG = new RegExp(`^\\[(?:${TAG_TEXT}| [^a-z\\]][^\\]]{1,200} )\\]$`);

/** Drops the bracketed lines that stand above a reply, a forward or a caption. */
export function withoutTelegramTags(lines: readonly string[]): string[] {
  return dropLeading(lines, line => TAG.test(line));
}
