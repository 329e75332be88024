import { LIMITS } from '../limits';
import { Refusal } from '../refusal';
import { POST_LIMITS } from './posts';

const { photoMegabytes, photoMegapixels } = POST_LIMITS;

const refusing = (status: number, code: string, ja: string, en: string) => () =>
  new Refusal(status, code, { ja, en });

const refusingForNow = (code: string, ja: string, en: string) => (seconds: number) => {
  const hours = Math.ceil(seconds / 3600);
  const text = { ja: `${ja}約${hours}時間後にお試しください。`, en: `${en} Try again in about ${hours} h.` };
  return new Refusal(429, code, text, seconds);
};

export const postRefusals = {
  photoNeeded: refusing(
    400,
    'photo_needed',
    'この種類の投稿には写真が必要です。',
    'This type of post needs a photo.',
  ),
  notAPhoto: refusing(
    400,
    'not_a_photo',
    '写真を読み取れません。JPEG、PNG、WebP の画像を選んでください。',
    'The photo cannot be read. Use a whole JPEG, PNG or WebP image.',
  ),
  photoTooLarge: refusing(
    413,
    'photo_too_large',
    `写真が大きすぎます。${photoMegabytes}MB、${photoMegapixels * 100}万画素までです。`,
    `The photo is too large. The limits are ${photoMegabytes} MB and ${photoMegapixels} megapixels.`,
  ),
  photosUnavailable: refusing(
    503,
    'photos_unavailable',
    '現在、写真を保存できません。しばらくしてからお試しください。',
    'Photos cannot be stored at the moment. Try again later.',
  ),
  idTaken: refusing(409, 'id_taken', 'この id はすでに使われています。', 'This id is already in use.'),
  deleted: refusing(410, 'post_deleted', 'この投稿は削除されています。', 'This post has been deleted.'),
  hidden: refusing(
    409,
    'post_hidden',
    '非表示になった投稿は編集できません。',
    'A hidden post cannot be edited.',
  ),
  own: refusing(403, 'own_post', '自分の投稿には行えません。', 'You cannot do this to your own post.'),
  alreadyFlagged: refusing(
    409,
    'already_flagged',
    'この投稿はすでに報告済みです。',
    'You have already reported this post.',
  ),
  suspended: refusing(
    403,
    'suspended',
    'このアカウントは、投稿・編集・報告を停止されています。',
    'This account is suspended from posting, editing and reporting.',
  ),
  editedMeanwhile: refusing(
    409,
    'post_edited',
    'この投稿は編集されました。新しい内容を確認してください。',
    'The author has just edited this post. Look at it again.',
  ),
  authorModerates: refusing(
    409,
    'author_is_moderator',
    'モデレーターは利用停止にできません。',
    'A moderator cannot be suspended.',
  ),
  postLimit: refusingForNow(
    'post_limit',
    `投稿は24時間に${LIMITS.postsPerDay}件までです（削除した投稿を含みます）。`,
    `You can make ${LIMITS.postsPerDay} posts in 24 hours, deleted ones included.`,
  ),
  dailyLimit: refusingForNow(
    'daily_limit',
    'この操作は1日の上限に達しました。',
    'You have done this too often in one day.',
  ),
};
