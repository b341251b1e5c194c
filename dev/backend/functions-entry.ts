import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createFunctions } from '@functions/create-functions';
import { createSmtpMailer } from '@functions/platform/mailer';
import { createOcrPageRecognizer } from '@functions/scan/ocr-page-recognizer';

import { getServiceOrigin, LOOPBACK_HOST, PORTS } from '../ports';
import { DEV_FETCH_POLICY, LOOPBACK_ONLY_FETCH_POLICY } from '../sample-site/fetch-policies';

// start-backend.ts sets both variables.
const appHost = process.env.KORBELLO_DEV_HOST;
const fetchPolicy = process.env.KORBELLO_FETCH_POLICY === 'dev' ? DEV_FETCH_POLICY : LOOPBACK_ONLY_FETCH_POLICY;

const app = initializeApp();

export = createFunctions({
  auth: getAuth(app),
  firestore: getFirestore(app),
  mailer: createSmtpMailer(() => ({ host: LOOPBACK_HOST, port: PORTS.smtp, from: 'Korbello <sign-in@korbello.test>' })),
  fetchPolicy,
  pageRecognizer: createOcrPageRecognizer(),
  getLinkOrigin: () => getServiceOrigin('app', appHost),
});
