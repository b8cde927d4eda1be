create table vendors (
  id uuid primary key default generate_id(),
  compound_id uuid not null references compounds,
  name text not null,
  phone_number text not null,
  is_approved boolean not null,
  unique (compound_id, id)
);

create table products (
  id uuid primary key default generate_id(),
  compound_id uuid not null,
  vendor_id uuid not null,
  title text not null,
  description text not null,
  price_minor integer not null check (price_minor > 0),
  stock integer not null default 0 check (stock >= 0),
  is_listed boolean not null,
  unique (compound_id, id),
  foreign key (compound_id, vendor_id) references vendors (compound_id, id)
);

create table product_photos (
  product_id uuid not null references products,
  photo_index integer not null,
  photo_id uuid not null unique references photos,
  primary key (product_id, photo_index)
);

-- The bill holds the buyer and the total. The title and the vendor are those at the time of the order.
create table orders (
  id uuid primary key default generate_id(),
  compound_id uuid not null,
  product_id uuid not null,
  vendor_id uuid not null references vendors,
  bill_id uuid not null unique references bills,
  title text not null,
  quantity integer not null check (quantity > 0),
  note text,
  delivered_at timestamptz,
  foreign key (compound_id, product_id) references products (compound_id, id)
);
create index on orders (compound_id, id);

-- A trigger covers every way to void the bill: the buyer, the timeout, finance staff and a refund.
create function release_order_stock() returns trigger language plpgsql as $$
begin
  update products set stock = stock + orders.quantity
  from orders
  where orders.bill_id = new.bill_id and orders.delivered_at is null and products.id = orders.product_id;
  return null;
end
$$;

create trigger release_order_stock after insert on bill_voids
  for each row execute function release_order_stock();
