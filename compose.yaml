# Put POSTGRES_PASSWORD, and any setting from docs/server.md, in a file named .env beside this one.
services:
  server:
    build:
      context: .
      args:
        EXPO_PUBLIC_SENTRY_DSN: ${EXPO_PUBLIC_SENTRY_DSN:-}
    env_file: .env
    environment:
      DATABASE_URL: postgres://algebra@database/algebra
      PGPASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
      HOST: 0.0.0.0
      PORT: 8080
    ports:
      - ${PUBLISH:-127.0.0.1:8080}:8080
    depends_on:
      database:
        condition: service_healthy
    restart: unless-stopped
    # Long enough for the solves under way to finish.
    stop_grace_period: 50s

  database:
    image: postgres:17
    environment:
      POSTGRES_USER: algebra
      POSTGRES_DB: algebra
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username algebra
      interval: 2s
      retries: 30
    restart: unless-stopped

volumes:
  database:
