import { anyOf, exactly } from './patterns';

const MESSAGE = anyOf(`
  mess?a[gj]|mensa[gj]|nachricht|bericht|meddelande|besked|melding|viesti|wiadomoś|zpráva|pesan
  сообщение|повідомлення|הודעה|الرسالة|メッセージ|[消訊信]息|메시지
`);
const EDITED = anyOf(`
  editó|editad|bearbeitet|modifié|modificat|bewerkt|rediger|muokat|edytowan|upraven|editat
  düzenlendi|diedit|изменено|отредактировано|змінено|נערכה|تعديل|編集|编辑|編輯|수정
`);

/** The note in angle brackets after an edited message. */
export const EDIT_NOTE = new RegExp(
  `^This message was edited$|^(?=.*${MESSAGE})(?=.*${EDITED})`,
  'i'
);

const CALL = anyOf(`
  (?:Missed |Silenced )?(?:[Gg]roup )?(?:[Vv]oice|[Vv]ideo) call|(?:Verpasster )?(?:Sprach|Video)anruf
  (?:Llamada|Videollamada)(?: de voz)?(?: perdida)?|Appel (?:vocal|vidéo)(?: manqué)?
  (?:Chamada|Ligação) de (?:voz|vídeo)(?: perdida)?
`);

/** Whole messages that WhatsApp files under a person's name. Case counts, as it never varies. */
export const STOCK_MESSAGE = exactly(String.raw`
  (?:🚫 )?(?:This message was deleted(?: by admin.{0,70})?|You deleted this message(?: as admin)?)
  Diese Nachricht wurde gelöscht|Du hast diese Nachricht gelöscht
  Se eliminó este mensaje|Este mensaje fue eliminado|Eliminaste este mensaje
  Ce message a été supprimé|Vous avez supprimé ce message
  Mensagem apagada|Es[st]a mensagem foi apagada|(?:Você apagou|Apagou) es[st]a mensagem
  Questo messaggio è stato eliminato|Hai eliminato questo messaggio
  Dit bericht is verwijderd|(?:Je|U) (?:hebt|heeft) dit bericht verwijderd
  Данное сообщение удалено|Это сообщение удалено|Вы удалили (?:данное|это) сообщение
  Це повідомлення (?:було )?видалено|Ви видалили це повідомлення
  Ta wiadomość została usunięta|Usun\S{4,10} tę wiadomość|Tato zpráva byla odstraněna
  Bu mesaj silindi|Bu mesajı sildiniz|Pesan ini (?:telah )?dihapus|Anda (?:telah )?menghapus pesan ini
  (?:Detta meddelande|Det här meddelandet) (?:har raderats|raderades)|Du raderade det.{2,16}
  Denne (?:besked blev|meldingen ble) slettet|Tämä viesti (?:on poistettu|poistettiin)
  Acest mesaj a fost șters|Αυτό το μήνυμα διαγράφηκε|הודעה זו נמחקה|מחקת את ההודעה הזו
  تم حذف هذه الرسالة|(?:لقد|أنت) حذفت هذه الرسالة|این پیام حذف شد(?:ه است)?|यह मैसेज (?:मिटाया|डिलीट कर दिया) गया(?: है)?
  このメッセージは削除されました|(?:此|这条)?[消信]息已删除|此訊息已刪除|삭제된 메시지입니다
  Missed (?:group )?(?:voice|video) call|Verpasster (?:Sprach|Video)anruf|Appel (?:vocal|vidéo) manqué
  (?:Llamada(?: de voz)?|Videollamada|(?:Chamada|Ligação) de (?:voz|vídeo)) perdida
  (?:Chiamata vocale|Videochiamata) persa|Gemiste (?:spraak|video)-?oproep
  Пропущенный (?:аудио|видео)звонок|Cevapsız (?:sesli|görüntülü) arama|Panggilan (?:suara|video) tak terjawab
  مكالمة (?:صوتية|فيديو) فائتة|שיח(?:ה קולית|ת וידאו) שלא נענתה
  ${CALL}[,.] {1,2}(?:\d{1,3} (?:sec|min|hr|Sek|Min|Std|s|h)\b.{0,20}|No answer|(?:Tap|Click) to call back|Answered on other device|Ended)
  [Ll]ive location shared|Live-Standort wird geteilt|[Uu]bicación en tiempo real compartida
  [Ll]ocalização em tempo real compartilhada|[Pp]osition en direct partagée
  (?:[^\s:]{2,16} ?[:：] ?)https://maps\.google\.com/\?q=-?[\d.]{1,24},-?[\d.]{1,24}
  .{1,200}: https://foursquare\.com/v/\w{1,40}
  Waiting for this message(?:\. This may take a while)?
  You received a view once (?:message|photo|video)\..{0,100}
`);

export const SOMEONE = String.raw`(?!(?:I|We|S?[Hh]e|They|Who|Someone|Just|Also|Really|Totally) )(?:[^\sa-z]\S{0,30} ){1,5}`;

/** Notices that an iPhone files under the chat's name, for pastes that have lost their marks. */
export const CHAT_NOTICE = exactly(String.raw`
  Messages and calls are end-to-end encrypted(?:\. (?:No one|Only people) .{1,160})?
  Messages (?:you send )?to this (?:chat and calls|group) are (?:now )?secured with end-to-end encryption.{0,40}
  Nachrichten und Anrufe sind Ende-zu-Ende-verschlüsselt\..{0,200}
  Los mensajes y las llamadas están cifrados de extremo a extremo\..{0,200}
  Les messages et les appels sont chiffrés de bout en bout\..{0,200}
  As mensagens e (?:as )?(?:chamadas|ligações) são protegidas com a criptografia de ponta a ponta.{0,200}
  I messaggi e le chiamate sono crittografati end-to-end\..{0,200}
  Berichten en (?:gesprekken|oproepen) (?:worden|zijn) end-to-end.versleuteld\..{0,200}
  Сообщения и звонки защищены сквозным шифрованием\..{0,200}
  الرسائل والمكالمات مشفرة تمامًا.{0,200}|ה?הודעות וה?שיחות מוצפנות מקצה לקצה.{0,200}
  Your security code with .{1,70} changed\.(?: Tap .{1,30})?
  ${SOMEONE}(?:joined using (?:this group's invite|a group) link|created (?:the )?group [“"].{1,100}[”"])
  ${SOMEONE}changed (?:this group's icon|the group description|the (?:subject|group name) (?:to|from) [“"].{1,210}[”"])
  .{1,70} changed their phone number to a new number\..{0,60}
  .{1,70} turned (?:on|off) disappearing messages\. (?:New|All new|Tap) .{1,200}
  Disappearing messages were turned (?:on|off)\..{0,200}|You (?:un)?blocked this (?:contact|person)
`);

/** The start of a group notice that goes on to hold a colon, and so looks like a name. */
export const GROUP_CHANGE = new RegExp(
  anyOf(`
    . (?:changed the (?:subject|group)|created (?:the )?group|changed this group|pinned a message)
    . (?:hat den Betreff|cambió el (?:asunto|nombre)|a (?:modifié|changé) le|alterou o (?:assunto|nome))
  `)
);

/** Calls and other events that an export files under the name of whoever caused them. */
export const EVENT = exactly(String.raw`
  ☎.{0,30}(?:\d:\d\d|(?:Missed call|[Cc]ancell?ed (?:the )?call|No answer|不在着信|通話|來電|통화|โทร).{0,20})
  (?:Pinned a message|Joined the server|(?:Added|Removed) a recipient|Started a call that lasted .{1,30})\.
  사진(?: \d\d?장)?|동영상|이모티콘|unsent a message
`);

/** What follows a person's own name in a notice about them. */
export const OWN_EVENT = exactly(`
  left|is a contact|(?:joined|left|invited .{1,200} to) the (?:group|chat)
  が(?:グループに)?参加しました|が(?:グループを)?退[会出]しました|が.{1,200}招待しました
`);

export const UNSENT = exactly(
  '.{0,80}(?: unsent a message|メッセージの送信を取り消しました|已收回訊息)'
);

/** What an app writes beside a name. */
export const NAME_TRIMMINGS =
  /^From | to Everyone$| in reply to .*| ?Role icon, .*| (?:APP|BOT|OP)$| ?\((?:pinned|\d{5,15})\)$/g;

/** Captures the other person's name. */
export const FILE_TITLE = exactly(String.raw`
  (?:\[LINE\] |WhatsApp |KakaoTalk )?(?:Chats?(?: history)?|Conversation) (?:with|in|mit|con|avec|com) (.{1,70}?)(?:\.txt)?
  (?:Conversation|Channel): (.{1,70}?)(?: \([^()]{1,60}\))?|(.{1,70}?) (?:님과 카카오톡 대화|with KakaoTalk Chats)
  \[LINE\] ?(?:與|与)?(.{1,70}?)(?:と?のトーク履歴|的聊天[記记][錄录])
`);

export const FILE_FURNITURE = exactly(String.raw`
  ={40,80}|Exported [\d,]{1,9} message\(s\)|\[LINE\] .{1,100}|(?:Saved on|Date Saved|保存日時) ?[:：].{1,40}\d
`);
