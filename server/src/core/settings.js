import { EnvMissingError, cleanEnv, email, makeValidator, num, str, url } from 'envalid';
import * as yup from 'yup';

const checkedBy = (schema) => makeValidator((value) => schema.validateSync(value));
const secretKey = checkedBy(yup.string().min(32, 'must have at least 32 characters'));
const phone = checkedBy(yup.string().matches(/^\+1\d{10}$/, 'must look like +18885550100'));
// Unlike envalid's validator, this accepts 0, which selects a free port.
const port = checkedBy(
  yup.number().label('the port').integer().min(0).max(65_535).typeError('must be a number'),
);
const issuers = checkedBy(
  yup
    .array(
      yup.object({
        name: yup.string().required(),
        // The signing keys are fetched from this URL, so it must be authenticated.
        issuer: yup
          .string()
          .required()
          .matches(/^https:\/\//, '${path} must start with https://'),
        clientId: yup.string().required(),
      }),
    )
    .json()
    .typeError('must be a JSON list'),
);

function reporter({ errors }) {
  const lines = Object.entries(errors).map(
    ([name, error]) => `  ${name}: ${error instanceof EnvMissingError ? 'missing' : error.message}`,
  );
  if (lines.length > 0) throw new Error(`Fix these settings (see .env.example):\n${lines.join('\n')}`);
}

// A line left blank in .env counts as missing.
const check = (env, specs) =>
  cleanEnv(Object.fromEntries(Object.entries(env).filter(([, value]) => value)), specs, { reporter });

export const readDatabaseUrl = (env) => check(env, { DATABASE_URL: str() }).DATABASE_URL;

export function readSettings(env) {
  const checked = check(env, {
    DATABASE_URL: str(),
    SECRET_KEY: secretKey(),
    PUBLIC_URL: url(),
    APP_URL: url(),
    SMTP_URL: url(),
    MAIL_FROM: email(),
    ON_CALL_EMAIL: email(),
    SUPPORT_PHONE: phone(),
    INSURANCE_POLICY: str(),
    INSURANCE_WORDING: str(),
    HOST: str({ default: '127.0.0.1' }),
    PORT: port({ default: 3000 }),
    PROXY_HOPS: num({ default: 0 }),
    PAYMENT_PROCESSOR: str({ default: '' }),
    SOCIAL_ISSUERS: issuers({ default: [] }),
  });
  return {
    databaseUrl: checked.DATABASE_URL,
    secretKey: checked.SECRET_KEY,
    publicUrl: new URL(checked.PUBLIC_URL).origin,
    appUrl: new URL(checked.APP_URL).origin,
    smtpUrl: checked.SMTP_URL,
    mailFrom: checked.MAIL_FROM,
    onCallEmail: checked.ON_CALL_EMAIL,
    supportPhone: checked.SUPPORT_PHONE,
    insurancePolicy: checked.INSURANCE_POLICY,
    insuranceWording: checked.INSURANCE_WORDING,
    host: checked.HOST,
    port: checked.PORT,
    proxyHops: checked.PROXY_HOPS,
    paymentProcessor: checked.PAYMENT_PROCESSOR,
    socialIssuers: checked.SOCIAL_ISSUERS,
  };
}
