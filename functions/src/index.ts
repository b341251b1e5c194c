import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createFunctions } from './create-functions';
import { createSmtpMailer } from './platform/mailer';
import { readLinkOrigin, readSmtpSettings, SMTP_PASSWORD } from './platform/settings';
import { createOcrPageRecognizer } from './scan/ocr-page-recognizer';
import { PUBLIC_FETCH_POLICY } from './web-import/fetch-policy';

const app = initializeApp();

export = createFunctions({
  auth: getAuth(app),
  firestore: getFirestore(app),
  mailer: createSmtpMailer(readSmtpSettings, [SMTP_PASSWORD]),
  fetchPolicy: PUBLIC_FETCH_POLICY,
  pageRecognizer: createOcrPageRecognizer(),
  getLinkOrigin: readLinkOrigin,
});
