-- Up Migration

-- The columns and their order are those that rate-limiter-flexible writes.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE INDEX rate_limits_expire ON rate_limits (expire);

-- Down Migration

DROP TABLE rate_limits;
