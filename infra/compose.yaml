name: twonook

x-service: &service
  restart: unless-stopped
  # Unlike the default driver, this one rotates its files.
  logging:
    driver: local

x-django: &django
  <<: *service
  build:
    context: ../apps/api
    dockerfile: ../../infra/Dockerfile
  env_file: .env
  environment:
    PUBLIC_URL: https://${PUBLIC_HOST:?}
    TRUSTED_PROXY_IPS: &subnet 172.29.0.0/24
    DATABASE_URL: postgres://twonook:${POSTGRES_PASSWORD:?}@postgres/twonook
    REDIS_URL: redis://redis:6379/0
    TURN_URLS: turn:${PUBLIC_HOST}:3478?transport=udp,turn:${PUBLIC_HOST}:3478?transport=tcp
  volumes:
    - blobs:/var/lib/twonook/blobs
  depends_on:
    migrate:
      condition: service_completed_successfully
    redis:
      condition: service_healthy

services:
  proxy:
    <<: *service
    image: haproxy:3.2-alpine
    environment:
      PUBLIC_HOST: ${PUBLIC_HOST}
    ports:
      # IPv4 only: Docker forwards IPv6 from its own address, so all such clients would share one
      # rate limit.
      - 0.0.0.0:443:8443
    volumes:
      - ./haproxy:/usr/local/etc/haproxy:ro
      - ./certificates:/certificates:ro
    command: haproxy -f /usr/local/etc/haproxy
    ulimits:
      nofile: 262144

  api:
    <<: *django
    deploy:
      replicas: ${API_PROCESS_COUNT:-2}
    ulimits:
      nofile: 65536

  worker:
    <<: *django
    command: celery -A config worker --queues default --pool threads --concurrency 8

  # A ring never waits behind an e-mail, a message push or the cleanup.
  ring-worker:
    <<: *django
    command: celery -A config worker --queues rings --pool threads --concurrency 8

  # An APNs outage delays no e-mail and no Android push.
  apns-worker:
    <<: *django
    command: celery -A config worker --queues apns --pool threads --concurrency 32

  beat:
    <<: *django
    command: celery -A config beat --schedule /tmp/celerybeat-schedule

  migrate:
    <<: *django
    command: python manage.py migrate
    restart: 'no'
    depends_on:
      postgres:
        condition: service_healthy

  postgres:
    <<: *service
    image: postgres:17
    # 16 API processes and three workers, each with a pool of 10, and room for maintenance. The log
    # options keep the values of a failed statement, such as an e-mail address, out of the log.
    command: >-
      postgres -c max_connections=200 -c log_error_verbosity=terse -c log_min_error_statement=panic
    environment:
      POSTGRES_USER: twonook
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    volumes:
      - postgres:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username twonook
      interval: 5s
      start_period: 60s

  redis:
    <<: *service
    image: redis:7-alpine
    # Nothing in Redis has to outlive it, and a queued sign-in e-mail must not reach a disk.
    command: [redis-server, --save, '', --appendonly, 'no']
    healthcheck:
      test: redis-cli ping
      interval: 5s

  coturn:
    <<: *service
    image: coturn/coturn:4.9
    network_mode: host
    volumes:
      - ./coturn/turnserver.conf:/etc/coturn/turnserver.conf:ro
    command:
      - --realm=${PUBLIC_HOST}
      - --static-auth-secret=${TURN_SECRET:?}
      - --external-ip=${TURN_EXTERNAL_IP:?}

networks:
  default:
    ipam:
      config:
        - subnet: *subnet

volumes:
  blobs:
  postgres:
