ALTER TABLE products ADD aliases text[] NOT NULL DEFAULT '{}';
