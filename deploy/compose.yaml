# The server, PostgreSQL, and Caddy for TLS. Untested: this file has never been run.
# Copy .env.example to .env, fill it in, and run `docker compose up --detach --build` in this folder.
name: conference

x-service: &service
  restart: unless-stopped
  logging:
    driver: local
  ulimits:
    nofile: 200000

services:
  server:
    <<: *service
    build: ..
    init: true
    env_file: .env
    environment:
      PUBLIC_URL: https://${DOMAIN:?Set DOMAIN in .env}
      DATABASE_URL: postgres://conference:${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}@database/conference
      # Only Caddy can reach the server, which publishes no port.
      TRUST_PROXY: uniquelocal
    stop_grace_period: 20s
    volumes:
      - data:/data
    depends_on:
      database:
        condition: service_healthy

  database:
    <<: *service
    image: postgres:17
    shm_size: 256mb
    environment:
      POSTGRES_USER: conference
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username conference
      interval: 5s
      retries: 12

  proxy:
    <<: *service
    image: caddy:2
    environment:
      DOMAIN: ${DOMAIN}
    ports:
      - 80:80
      - 443:443
      - 443:443/udp
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data
    depends_on:
      - server

volumes:
  data:
  database:
  certificates:
