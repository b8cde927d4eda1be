create type payment_method as enum ('cash', 'mobile', 'card', 'transfer', 'terminal');

-- Money received. amount_minor = unapplied_minor + its unrefunded receipts + its refunds.
create table credits (
  id uuid primary key default generate_id(),
  compound_id uuid not null references compounds,
  idempotency_key text not null,
  method payment_method not null,
  amount_minor integer not null check (amount_minor > 0),
  -- The credit is in the review queue while this is above zero.
  unapplied_minor integer not null,
  -- The bill of the payment that the credit refers to.
  referenced_bill_id uuid references bills,
  received_date date not null,
  payer_name text not null,
  memo text not null,
  is_archived boolean not null default false,
  unique (compound_id, id),
  unique (compound_id, idempotency_key),
  check (unapplied_minor between 0 and amount_minor)
);
create index on credits (compound_id, is_archived, id) where unapplied_minor > 0;

-- The application of part or all of a credit to a bill.
create table receipts (
  id uuid primary key default generate_id(),
  compound_id uuid not null,
  receipt_number integer not null,
  bill_id uuid not null references bills,
  credit_id uuid not null references credits,
  amount_minor integer not null check (amount_minor > 0),
  created_at timestamptz not null,
  unique (compound_id, receipt_number)
);
create index on receipts (bill_id);
create index on receipts (compound_id, created_at);

-- Without a receipt, the money came from the review queue.
create table refunds (
  id uuid primary key default generate_id(),
  credit_id uuid not null references credits,
  receipt_id uuid unique references receipts,
  amount_minor integer not null check (amount_minor > 0),
  reason text not null,
  created_at timestamptz not null
);
create index on refunds (credit_id);

create type void_cause as enum ('staff', 'orderCancelled', 'orderExpired');

create table bill_voids (
  bill_id uuid primary key references bills,
  cause void_cause not null,
  reason text,
  check ((cause = 'staff') = (reason is not null))
);
