export const up = (knex) =>
  knex.raw(`
    alter table provider_profiles
      -- The form values as typed. Encrypted, because they include the street address.
      add sealed_draft text,
      add submitted_at timestamptz,
      add consented_at timestamptz,
      add approved_at timestamptz,
      add approved_by uuid references agents,
      add vetting_checks text[] not null default '{}',
      add suspension_reason text,
      -- The re-review flag, and the text and photo ids that an agent last reviewed.
      add flagged_at timestamptz,
      add reviewed_content jsonb,
      add check ((flagged_at is null) = (reviewed_content is null));
    create index on provider_profiles (approval_status, submitted_at, user_id) where submitted_at is not null;
    create index on provider_profiles (flagged_at, user_id) where flagged_at is not null;
  `);

export const down = (knex) =>
  knex.raw(`
    alter table provider_profiles
      drop sealed_draft, drop submitted_at, drop consented_at, drop approved_at, drop approved_by,
      drop vetting_checks, drop suspension_reason, drop flagged_at, drop reviewed_content`);
