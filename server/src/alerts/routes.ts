import { CODE_SENT, codeRequestSchema, codeSentSchema, verifyRequestSchema } from '@machiakari/core/api/auth';
import {
  alertSettingsChangeSchema,
  alertSettingsSchema,
  confirmedAddressSchema,
  deviceSchema,
  inboxPageSchema,
  inboxQuerySchema,
  readRequestSchema,
} from '@machiakari/core/api/notifications';
import { z } from 'zod';
import { mailCode, redeemCode } from '../auth/codes';
import { memberOf } from '../auth/guard';
import type { Api, Routes } from '../http/api';
import { languageOf } from '../http/language';
import { registerDevice } from './devices';
import { noteRead } from './inbox';
import { proveAddress } from './mail/address';
import { unsubscribeRoutes } from './mail/unsubscribe';
import { pollNotifications } from './poll';
import { changeAlertSettings, readAlertSettings } from './settings';

const config = { access: 'member' } as const;
const purpose = 'alert-address';
const NO_CONTENT = { 204: z.undefined() };

export const alertRoutes: Routes = async (api, services) => {
  await api.register(async (pages: Api) => unsubscribeRoutes(pages, services));

  api.get(
    '/notifications',
    {
      config,
      schema: {
        summary: 'My Inbox, or with since what is new and its alerts',
        querystring: inboxQuerySchema,
        response: { 200: inboxPageSchema },
      },
    },
    (request) => pollNotifications(services, memberOf(request), request.query),
  );

  api.post(
    '/notifications/read',
    { config, schema: { summary: 'Mark one or all as read', body: readRequestSchema, response: NO_CONTENT } },
    async (request, reply) => {
      await noteRead(services, memberOf(request).id, request.body);
      return reply.status(204).send();
    },
  );

  api.post(
    '/devices',
    {
      config,
      schema: { summary: "Register this session's device", body: deviceSchema, response: NO_CONTENT },
    },
    async (request, reply) => {
      await registerDevice(services.db, memberOf(request).sessionId, request.body.deviceId);
      return reply.status(204).send();
    },
  );

  api.get(
    '/alert-settings',
    { config, schema: { summary: 'My quiet hours and address', response: { 200: alertSettingsSchema } } },
    (request) => readAlertSettings(services, memberOf(request).id),
  );

  api.patch(
    '/alert-settings',
    {
      config,
      schema: {
        summary: 'Change my quiet hours or time zone',
        body: alertSettingsChangeSchema,
        response: { 200: alertSettingsSchema },
      },
    },
    async (request) => {
      await changeAlertSettings(services, memberOf(request).id, request.body);
      return readAlertSettings(services, memberOf(request).id);
    },
  );

  api.post(
    '/alert-address/code',
    {
      config,
      schema: {
        summary: 'Mail a code to an address for alerts',
        body: codeRequestSchema,
        response: { 200: codeSentSchema },
      },
    },
    async (request) => {
      await mailCode(services, {
        ...request.body,
        purpose,
        client: request.ip,
        language: languageOf(request),
      });
      return CODE_SENT;
    },
  );

  api.post(
    '/alert-address/verify',
    {
      config,
      schema: {
        summary: 'Exchange that code for a proof to save a watch with',
        body: verifyRequestSchema,
        response: { 200: confirmedAddressSchema },
      },
    },
    (request) =>
      redeemCode(services, { ...request.body, purpose, client: request.ip }, async () => ({
        address: request.body.email,
        addressProof: proveAddress(services, memberOf(request).id, request.body.email),
      })),
  );
};
