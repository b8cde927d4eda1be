create type payment_status as enum ('processing', 'paid', 'failed', 'cancelled', 'expired');

-- An attempt to pay. Money that has arrived is a row of credits.
create table payments (
  id uuid primary key default generate_id(),
  compound_id uuid not null,
  bill_id uuid not null,
  payment_ref text not null,
  accepts_transfer boolean not null,
  amount_minor integer not null,
  status payment_status not null default 'processing',
  created_at timestamptz not null,
  checked_at timestamptz not null,
  unique (payment_ref, compound_id),
  foreign key (compound_id, bill_id) references bills (compound_id, id)
);
create unique index payments_one_processing_per_bill on payments (bill_id)
  where status = 'processing';
