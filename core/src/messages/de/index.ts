import accounts from './accounts.json' with { type: 'json' };
import attachments from './attachments.json' with { type: 'json' };
import capture from './capture.json' with { type: 'json' };
import cards from './cards.json' with { type: 'json' };
import chat from './chat.json' with { type: 'json' };
import clients from './clients.json' with { type: 'json' };
import common from './common.json' with { type: 'json' };
import delivery from './delivery.json' with { type: 'json' };
import device from './device.json' with { type: 'json' };
import drafts from './drafts.json' with { type: 'json' };
import errors from './errors.json' with { type: 'json' };
import expenses from './expenses.json' with { type: 'json' };
import exports from './exports.json' with { type: 'json' };
import imports from './imports.json' with { type: 'json' };
import invoices from './invoices.json' with { type: 'json' };
import jobs from './jobs.json' with { type: 'json' };
import kit from './kit.json' with { type: 'json' };
import lines from './lines.json' with { type: 'json' };
import navigation from './navigation.json' with { type: 'json' };
import parts from './parts.json' with { type: 'json' };
import payments from './payments.json' with { type: 'json' };
import pdf from './pdf.json' with { type: 'json' };
import quotes from './quotes.json' with { type: 'json' };
import replies from './replies.json' with { type: 'json' };
import requests from './requests.json' with { type: 'json' };
import schedule from './schedule.json' with { type: 'json' };
import settings from './settings.json' with { type: 'json' };
import sync from './sync.json' with { type: 'json' };
import team from './team.json' with { type: 'json' };
import today from './today.json' with { type: 'json' };
import validation from './validation.json' with { type: 'json' };

export const de = {
  accounts,
  attachments,
  capture,
  cards,
  chat,
  clients,
  common,
  delivery,
  device,
  drafts,
  errors,
  expenses,
  exports,
  imports,
  invoices,
  jobs,
  kit,
  lines,
  navigation,
  parts,
  payments,
  pdf,
  quotes,
  replies,
  requests,
  schedule,
  settings,
  sync,
  team,
  today,
  validation,
};
