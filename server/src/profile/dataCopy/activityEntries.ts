import { SERVICES } from '@andante/contract/services';
import { inWords, type ReadEntries } from './entry';

/** The file is built in a phone's memory, and photos are most of its size. */
export const MAX_PHOTOS = 100;

export const messageEntries: ReadEntries = async (db, memberId) => {
  const messages = await db
    .selectFrom('chatMessages')
    .innerJoin('users', 'users.id', 'senderId')
    .select(['preferredName', 'text', 'sentAt'])
    .where('memberId', '=', memberId)
    .where('text', '!=', '')
    .orderBy('sequence')
    .execute();

  return messages.map(message => ({
    title: message.preferredName,
    at: message.sentAt,
    facts: [['Message', message.text]],
  }));
};

export const refillEntries: ReadEntries = async (db, memberId) => {
  const refills = await db
    .selectFrom('refillRequests')
    .select(['medicationName', 'pharmacy', 'status', 'note', 'createdAt'])
    .where('memberId', '=', memberId)
    .orderBy('createdAt', 'desc')
    .execute();

  return refills.map(refill => ({
    title: refill.medicationName,
    at: refill.createdAt,
    facts: [
      ['Pharmacy', refill.pharmacy],
      ['Status', inWords(refill.status)],
      ['Note to you', refill.note],
    ],
  }));
};

export const photoEntries: ReadEntries = async (db, memberId) => {
  const inMessages = db
    .selectFrom('chatMessages')
    .select('photoId')
    .where('memberId', '=', memberId);
  const ofLabels = db
    .selectFrom('refillRequests')
    .select('drugLabelRef as photoId')
    .where('memberId', '=', memberId);
  const photos = await db
    .selectFrom('photos')
    .innerJoin('users', 'users.id', 'uploaderId')
    .select(['preferredName', 'small', 'photos.createdAt'])
    .where('photos.id', 'in', inMessages.union(ofLabels))
    .orderBy('photos.createdAt', 'desc')
    .limit(MAX_PHOTOS)
    .execute();

  return photos.map(photo => ({
    title: `Photo from ${photo.preferredName}`,
    at: photo.createdAt,
    facts: [],
    photo: photo.small,
  }));
};

export const cardEntries: ReadEntries = async (db, memberId) => {
  const cards = await db
    .selectFrom('paymentMethods')
    .select(['brand', 'last4', 'expiryMonth', 'expiryYear'])
    .where('memberId', '=', memberId)
    .orderBy('createdAt')
    .execute();

  return cards.map(card => ({
    title: `${card.brand} ending ${card.last4}`,
    facts: [['Expires', `${card.expiryMonth}/${card.expiryYear}`]],
  }));
};

export const alertEntries: ReadEntries = async (db, memberId) => {
  const alerts = await db
    .selectFrom('openingAlerts')
    .select(['serviceId', 'firstDay', 'lastDay'])
    .where('memberId', '=', memberId)
    .orderBy('createdAt')
    .execute();

  return alerts.map(alert => ({
    title: SERVICES[alert.serviceId].name,
    facts: [['Days', `${alert.firstDay} to ${alert.lastDay}`]],
  }));
};

export const commentEntries: ReadEntries = async (db, memberId) => {
  const comments = await db
    .selectFrom('comments')
    .innerJoin('articles', 'articles.id', 'articleId')
    .select(['title', 'text', 'createdAt'])
    .where('userId', '=', memberId)
    .orderBy('position', 'desc')
    .execute();

  return comments.map(comment => ({
    title: comment.title,
    at: comment.createdAt,
    facts: [['Comment', comment.text]],
  }));
};

export const likeEntries: ReadEntries = async (db, memberId) => {
  const articles = await db
    .selectFrom('likes')
    .innerJoin('articles', 'articles.id', 'articleId')
    .select('title')
    .where('userId', '=', memberId)
    .orderBy('title')
    .execute();

  return articles.map(({ title }) => ({ title, facts: [] }));
};
