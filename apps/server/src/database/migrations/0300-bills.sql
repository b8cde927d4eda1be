create type bill_status as enum ('unpaid', 'processing', 'failed', 'paid', 'void');

-- A property bill has a residence. A shop order's bill has a buyer, until that account is deleted.
create table bills (
  id uuid primary key default generate_id(),
  compound_id uuid not null references compounds,
  residence_id uuid,
  buyer_binding_id uuid references bindings on delete set null,
  -- Shared by the bills of one request or import.
  batch_id uuid,
  -- A hash of the item and period as issued. An account's deletion can redact the item itself.
  charge_hash bytea,
  item text not null,
  period text,
  amount_minor integer not null check (amount_minor > 0),
  paid_minor integer not null default 0,
  due_minor integer not null generated always as (
    case when closed_at is null then amount_minor - paid_minor else 0 end
  ) stored,
  currency text not null default 'CNY' check (currency = 'CNY'),
  due_date date not null,
  status bill_status not null default 'unpaid',
  issued_at timestamptz not null,
  reminded_at timestamptz,
  closed_at timestamptz,
  unique (compound_id, id),
  foreign key (compound_id, residence_id) references residences (compound_id, id),
  check (num_nonnulls(residence_id, batch_id, charge_hash, period) in (0, 4)),
  check (residence_id is null or buyer_binding_id is null),
  check (paid_minor between 0 and amount_minor),
  check ((status = 'paid') = (paid_minor = amount_minor)),
  check (status <> 'void' or paid_minor = 0),
  check ((status in ('paid', 'void')) = (closed_at is not null))
);
create unique index bills_one_per_charge on bills (residence_id, charge_hash) where status <> 'void';
create index on bills (residence_id, id);
create index on bills (buyer_binding_id, id) where buyer_binding_id is not null;
create index on bills (compound_id, id, due_date) where closed_at is null;
create index on bills (compound_id, due_minor) where closed_at is null;
create index on bills (batch_id) where closed_at is null and paid_minor = 0;
