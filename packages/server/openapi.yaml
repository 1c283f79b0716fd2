openapi: 3.0.3
info:
  title: Pendlo API
  version: 1.1.0
paths:
  /auth/requests:
    post:
      operationId: createSignInRequest
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInStartRequest'
        required: true
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PendingSignIn'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/sign-out:
    post:
      operationId: endSession
      tags:
      - auth
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/token:
    post:
      operationId: createSession
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInCodeRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NewSession'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /bookings:
    get:
      operationId: listBookings
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: role
        schema:
          type: string
          enum:
          - driver
          - passenger
        description: 'Default: passenger.'
      - in: query
        name: scope
        schema:
          type: string
          enum:
          - past
          - upcoming
        description: 'Default: upcoming.'
      tags:
      - bookings
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedBookingDetailList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /bookings/{booking_id}:
    get:
      operationId: getBooking
      parameters:
      - in: path
        name: booking_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bookings
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BookingDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /bookings/{booking_id}/cancel:
    post:
      operationId: cancelBooking
      parameters:
      - in: path
        name: booking_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bookings
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BookingDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /bookings/{booking_id}/confirm:
    post:
      operationId: confirmBooking
      parameters:
      - in: path
        name: booking_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bookings
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BookingDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /bookings/{booking_id}/decline:
    post:
      operationId: declineBooking
      parameters:
      - in: path
        name: booking_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bookings
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BookingDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /bookings/{booking_id}/follow-ups:
    get:
      operationId: listFollowUps
      parameters:
      - in: path
        name: booking_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bookings
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/FollowUp'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: requestFollowUp
      parameters:
      - in: path
        name: booking_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bookings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FollowUpInputRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BookingDetail'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BookingDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /bookings/{booking_id}/location:
    get:
      operationId: getDriverLocation
      parameters:
      - in: path
        name: booking_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bookings
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DriverLocationResult'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /bookings/{booking_id}/messages:
    get:
      operationId: listMessages
      parameters:
      - in: path
        name: booking_id
        schema:
          type: string
          format: uuid
        required: true
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - bookings
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedChatMessageList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: sendMessage
      description: The same as the socket's `chat.send`, for when no socket is open.
      parameters:
      - in: path
        name: booking_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bookings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewChatMessageRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChatMessage'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChatMessage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /bookings/{booking_id}/messages/read:
    post:
      operationId: markMessagesRead
      parameters:
      - in: path
        name: booking_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bookings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReadMarkerRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /departures:
    get:
      operationId: listDepartures
      parameters:
      - in: query
        name: lines
        schema:
          type: string
        description: 'Comma-separated line names. Default: all.'
      - in: query
        name: stopId
        schema:
          type: string
        required: true
      - in: query
        name: time
        schema:
          type: string
          format: date-time
        description: 'Default: now.'
      - in: query
        name: vehicleKinds
        schema:
          type: string
        description: 'Comma-separated. Default: all.'
      tags:
      - departures
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DepartureBoard'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /favorite-stops:
    get:
      operationId: listFavoriteStops
      tags:
      - favorite-stops
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/FavoriteStop'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /favorite-stops/{stop_id}:
    put:
      operationId: saveFavoriteStop
      parameters:
      - in: path
        name: stop_id
        schema:
          type: string
        required: true
      tags:
      - favorite-stops
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BoardFilterRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FavoriteStop'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: deleteFavoriteStop
      parameters:
      - in: path
        name: stop_id
        schema:
          type: string
        required: true
      tags:
      - favorite-stops
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /geocode:
    get:
      operationId: searchPlaces
      parameters:
      - in: query
        name: proximity
        schema:
          type: string
        description: 'lat,lon. Default: the region''s centre.'
      - in: query
        name: query
        schema:
          type: string
        required: true
      tags:
      - geocode
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SearchResultList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /geocode/reverse:
    get:
      operationId: describePoint
      description: Returns the address, street or town at the point, or no result.
      parameters:
      - in: query
        name: point
        schema:
          type: string
        description: lat,lon
        required: true
      tags:
      - geocode
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SearchResultList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /health:
    get:
      operationId: getHealth
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /me:
    get:
      operationId: getProfile
      tags:
      - me
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    patch:
      operationId: updateProfile
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUserUpdateRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: deleteAccount
      tags:
      - me
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /meeting-points:
    get:
      operationId: listMeetingPoints
      description: Stations and car parks within 2 km, nearest first.
      parameters:
      - in: query
        name: point
        schema:
          type: string
        description: lat,lon
        required: true
      tags:
      - meeting-points
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/NamedPoint'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /offer-series:
    get:
      operationId: listOfferSeries
      tags:
      - offer-series
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/OfferSeries'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: createOfferSeries
      tags:
      - offer-series
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewSeriesRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OfferSeries'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /offer-series/{series_id}:
    get:
      operationId: getOfferSeries
      parameters:
      - in: path
        name: series_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - offer-series
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OfferSeries'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    patch:
      operationId: updateOfferSeries
      parameters:
      - in: path
        name: series_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - offer-series
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedSeriesUpdateRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OfferSeries'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: cancelOfferSeries
      parameters:
      - in: path
        name: series_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - offer-series
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /offer-subscriptions:
    get:
      operationId: listOfferSubscriptions
      tags:
      - offer-subscriptions
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/OfferSubscription'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: createOfferSubscription
      tags:
      - offer-subscriptions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewSubscriptionRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OfferSubscription'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /offer-subscriptions/{subscription_id}:
    delete:
      operationId: deleteOfferSubscription
      parameters:
      - in: path
        name: subscription_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - offer-subscriptions
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /offers:
    get:
      operationId: listOffers
      description: The user's own offers.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: scope
        schema:
          type: string
          enum:
          - past
          - upcoming
        description: 'Default: upcoming.'
      tags:
      - offers
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedOfferDetailList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: createOffer
      tags:
      - offers
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewOfferRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OfferDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /offers/{offer_id}:
    get:
      operationId: getOffer
      parameters:
      - in: path
        name: offer_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - offers
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OfferDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    patch:
      operationId: updateOffer
      parameters:
      - in: path
        name: offer_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - offers
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedOfferUpdateRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OfferDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /offers/{offer_id}/bookings:
    get:
      operationId: listOfferBookings
      parameters:
      - in: path
        name: offer_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - offers
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Booking'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: requestBooking
      parameters:
      - in: path
        name: offer_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - offers
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewBookingRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BookingDetail'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BookingDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /offers/{offer_id}/cancel:
    post:
      operationId: cancelOffer
      parameters:
      - in: path
        name: offer_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - offers
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OfferDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /offers/{offer_id}/complete:
    post:
      operationId: completeOffer
      parameters:
      - in: path
        name: offer_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - offers
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OfferDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /offers/{offer_id}/start:
    post:
      operationId: startOffer
      parameters:
      - in: path
        name: offer_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - offers
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OfferDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /offers/{offer_id}/times:
    get:
      operationId: getRideTimes
      description: The times and the detour that a booking with these stops would
        get.
      parameters:
      - in: query
        name: dropoff
        schema:
          type: string
        description: 'lat,lon. Default: the offer''s destination.'
      - in: path
        name: offer_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: pickup
        schema:
          type: string
        description: 'lat,lon. Default: the meeting point.'
      tags:
      - offers
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RideTimes'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /offers/defaults:
    get:
      operationId: getOfferDefaults
      parameters:
      - in: query
        name: direction
        schema:
          type: string
          enum:
          - toHome
          - toWork
        description: 'Default: that of the next commute.'
      - in: query
        name: from
        schema:
          type: string
        description: lat,lon. Replaces the commute's start.
      - in: query
        name: to
        schema:
          type: string
        description: lat,lon. Replaces the commute's destination.
      tags:
      - offers
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OfferDefaults'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /offers/matches:
    get:
      operationId: listMatches
      parameters:
      - in: query
        name: from
        schema:
          type: string
        description: lat,lon
        required: true
      - in: query
        name: time
        schema:
          type: string
          format: date-time
        description: 'Default: now.'
      - in: query
        name: timeKind
        schema:
          type: string
          enum:
          - arrive
          - depart
        description: 'Default: depart.'
      - in: query
        name: to
        schema:
          type: string
        description: lat,lon
        required: true
      tags:
      - offers
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RideMatchList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /places:
    get:
      operationId: listPlaces
      tags:
      - places
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Place'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: createPlace
      tags:
      - places
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewPlaceRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Place'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /places/{place_id}:
    get:
      operationId: getPlace
      parameters:
      - in: path
        name: place_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - places
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Place'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    patch:
      operationId: updatePlace
      parameters:
      - in: path
        name: place_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - places
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedPlaceRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Place'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: deletePlace
      parameters:
      - in: path
        name: place_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - places
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /pois:
    get:
      operationId: listPois
      parameters:
      - in: query
        name: bbox
        schema:
          type: string
        description: south,west,north,east
        required: true
      - in: query
        name: kind
        schema:
          type: string
          enum:
          - parking
          - taxi
        description: 'Default: all kinds.'
      tags:
      - pois
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PoiList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /region:
    get:
      operationId: getRegion
      tags:
      - region
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Region'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /rides/summary:
    get:
      operationId: getRideSummary
      tags:
      - rides
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RideSummary'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /routes:
    get:
      operationId: listRoutes
      parameters:
      - in: query
        name: from
        schema:
          type: string
        description: lat,lon
        required: true
      - in: query
        name: modes
        schema:
          type: string
        description: 'Comma-separated. Default: the user''s default modes.'
      - in: query
        name: sort
        schema:
          type: string
          enum:
          - duration
          - sustainability
          - transfers
        description: 'Default: duration.'
      - in: query
        name: time
        schema:
          type: string
          format: date-time
        description: 'Default: now.'
      - in: query
        name: timeKind
        schema:
          type: string
          enum:
          - arrive
          - depart
        description: 'Default: depart.'
      - in: query
        name: to
        schema:
          type: string
        description: lat,lon
        required: true
      tags:
      - routes
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RoutePlan'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /routes/refresh:
    post:
      operationId: refreshRoute
      tags:
      - routes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RouteRefreshInputRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RouteRefresh'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /stops:
    get:
      operationId: searchStops
      parameters:
      - in: query
        name: proximity
        schema:
          type: string
        description: 'lat,lon. Default: the region''s centre.'
      - in: query
        name: query
        schema:
          type: string
        required: true
      tags:
      - stops
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StopList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /stops/{stop_id}:
    get:
      operationId: getStop
      parameters:
      - in: path
        name: stop_id
        schema:
          type: string
        required: true
      tags:
      - stops
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Stop'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /stops/nearby:
    get:
      operationId: listNearbyStops
      parameters:
      - in: query
        name: point
        schema:
          type: string
        description: lat,lon
        required: true
      tags:
      - stops
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NearbyStopList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /stops/visible:
    get:
      operationId: listVisibleStops
      parameters:
      - in: query
        name: bbox
        schema:
          type: string
        description: south,west,north,east
        required: true
      tags:
      - stops
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StopList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /support:
    get:
      operationId: listSupportTickets
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - support
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedSupportTicketList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: createSupportTicket
      tags:
      - support
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/NewTicketRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SupportTicket'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /support/{ticket_id}/screenshot:
    get:
      operationId: getSupportScreenshot
      parameters:
      - in: path
        name: ticket_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - support
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /support/hours:
    get:
      operationId: getSupportHours
      tags:
      - support
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SupportHours'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
components:
  schemas:
    Alert:
      type: object
      properties:
        title:
          type: string
        text:
          type: string
      required:
      - text
      - title
    Availability:
      enum:
      - bookable
      - own
      - requested
      - confirmed
      - full
      - closed
      - cancelled
      type: string
    BestDurations:
      type: object
      description: Each mode's shortest duration in minutes, or null. Only `ride`
        must be selected for one.
      properties:
        walk:
          type: integer
          nullable: true
        transit:
          type: integer
          nullable: true
        bike:
          type: integer
          nullable: true
        car:
          type: integer
          nullable: true
        ride:
          type: integer
          nullable: true
      required:
      - bike
      - car
      - ride
      - transit
      - walk
    BoardFilterRequest:
      type: object
      properties:
        vehicleKinds:
          type: array
          items:
            $ref: '#/components/schemas/VehicleKind'
          description: Empty shows all kinds.
          maxItems: 3
        lines:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 100
          description: Empty shows all lines.
          maxItems: 100
    BoardLine:
      type: object
      properties:
        line:
          type: string
        vehicleKind:
          $ref: '#/components/schemas/VehicleKind'
      required:
      - line
      - vehicleKind
    Booking:
      type: object
      properties:
        id:
          type: string
          format: uuid
        offerId:
          type: string
          format: uuid
        passengerId:
          type: string
          format: uuid
        passenger:
          $ref: '#/components/schemas/RideUser'
        role:
          allOf:
          - $ref: '#/components/schemas/RideRole'
          readOnly: true
          description: The requesting user's role.
        state:
          $ref: '#/components/schemas/BookingState'
        endReason:
          allOf:
          - $ref: '#/components/schemas/BookingEndReason'
          nullable: true
        createdAt:
          type: string
          format: date-time
        pickup:
          $ref: '#/components/schemas/NamedPoint'
        pickupAt:
          type: string
          format: date-time
        dropoff:
          $ref: '#/components/schemas/NamedPoint'
        dropoffAt:
          type: string
          format: date-time
        isDetour:
          type: boolean
        detourMin:
          type: integer
          description: The driver's extra minutes.
        isDroppedOff:
          type: boolean
        chatThread:
          $ref: '#/components/schemas/ChatThread'
        trip:
          allOf:
          - $ref: '#/components/schemas/PassengerTrip'
          nullable: true
          readOnly: true
          description: Null for the driver.
      required:
      - chatThread
      - createdAt
      - detourMin
      - dropoff
      - dropoffAt
      - endReason
      - id
      - isDetour
      - isDroppedOff
      - offerId
      - passenger
      - passengerId
      - pickup
      - pickupAt
      - role
      - state
      - trip
    BookingChange:
      enum:
      - requested
      - confirmed
      - declined
      - cancelled
      - completed
      - rescheduled
      - droppedOff
      type: string
    BookingDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
        offerId:
          type: string
          format: uuid
        passengerId:
          type: string
          format: uuid
        passenger:
          $ref: '#/components/schemas/RideUser'
        role:
          allOf:
          - $ref: '#/components/schemas/RideRole'
          readOnly: true
          description: The requesting user's role.
        state:
          $ref: '#/components/schemas/BookingState'
        endReason:
          allOf:
          - $ref: '#/components/schemas/BookingEndReason'
          nullable: true
        createdAt:
          type: string
          format: date-time
        pickup:
          $ref: '#/components/schemas/NamedPoint'
        pickupAt:
          type: string
          format: date-time
        dropoff:
          $ref: '#/components/schemas/NamedPoint'
        dropoffAt:
          type: string
          format: date-time
        isDetour:
          type: boolean
        detourMin:
          type: integer
          description: The driver's extra minutes.
        isDroppedOff:
          type: boolean
        chatThread:
          $ref: '#/components/schemas/ChatThread'
        trip:
          allOf:
          - $ref: '#/components/schemas/PassengerTrip'
          nullable: true
          readOnly: true
          description: Null for the driver.
        offer:
          $ref: '#/components/schemas/RideOffer'
      required:
      - chatThread
      - createdAt
      - detourMin
      - dropoff
      - dropoffAt
      - endReason
      - id
      - isDetour
      - isDroppedOff
      - offer
      - offerId
      - passenger
      - passengerId
      - pickup
      - pickupAt
      - role
      - state
      - trip
    BookingEndReason:
      enum:
      - declinedByDriver
      - unanswered
      - cancelledByPassenger
      - cancelledByDriver
      - offerCancelled
      type: string
    BookingState:
      enum:
      - requested
      - confirmed
      - declined
      - cancelled
      - completed
      type: string
    BookingStateEvent:
      type: object
      properties:
        bookingId:
          type: string
          format: uuid
        offerId:
          type: string
          format: uuid
        state:
          $ref: '#/components/schemas/BookingState'
        endReason:
          allOf:
          - $ref: '#/components/schemas/BookingEndReason'
          nullable: true
        change:
          $ref: '#/components/schemas/BookingChange'
        role:
          allOf:
          - $ref: '#/components/schemas/RideRole'
          description: The recipient's role.
        isOwnAction:
          type: boolean
          description: The recipient caused the change.
        counterpartName:
          type: string
        pickupAt:
          type: string
          format: date-time
      required:
      - bookingId
      - change
      - counterpartName
      - endReason
      - isOwnAction
      - offerId
      - pickupAt
      - role
      - state
    ChatMessage:
      type: object
      properties:
        id:
          type: string
          format: uuid
        bookingId:
          type: string
          format: uuid
        senderId:
          type: string
          format: uuid
        senderName:
          type: string
        clientMessageId:
          type: string
          format: uuid
        text:
          type: string
        createdAt:
          type: string
          format: date-time
      required:
      - bookingId
      - clientMessageId
      - createdAt
      - id
      - senderId
      - senderName
      - text
    ChatThread:
      type: object
      properties:
        id:
          type: string
          format: uuid
        bookingId:
          type: string
          format: uuid
        externalConversationId:
          type: string
        unreadCount:
          type: integer
        canSendMessages:
          type: boolean
      required:
      - bookingId
      - canSendMessages
      - externalConversationId
      - id
      - unreadCount
    CommuteDirection:
      enum:
      - toWork
      - toHome
      type: string
    Company:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 120
        emailDomain:
          type: string
          description: The part after the @ in the company's addresses.
          pattern: ^[a-z\u00a1-\uffff0-9](?:[a-z\u00a1-\uffff0-9-]{0,61}[a-z\u00a1-\uffff0-9])?(?:\.(?!-)[a-z\u00a1-\uffff0-9-]{1,63}(?<!-))*\.(?!-)(?:[a-z\u00a1-\uffff-]{2,63}|xn--[a-z0-9]{1,59})(?<!-)\.?$
          maxLength: 253
      required:
      - emailDomain
      - id
      - name
    ConnectionStatus:
      enum:
      - feasible
      - tripCancelled
      - transferMissed
      type: string
    CoverageNotice:
      type: object
      description: Names an operator whose timetable does not cover the requested
        date.
      properties:
        operatorName:
          type: string
      required:
      - operatorName
    Departure:
      type: object
      properties:
        id:
          type: string
          description: Unique on a board, and equal across its refreshes.
        stopId:
          type: string
        tripId:
          type: string
          nullable: true
          description: Null for an operator's row that matches no timetable trip.
        line:
          type: string
        vehicleKind:
          $ref: '#/components/schemas/VehicleKind'
        color:
          type: string
          nullable: true
          description: 'The feed''s line colour, #RRGGBB.'
        textColor:
          type: string
          nullable: true
        headsign:
          type: string
        scheduled:
          type: string
          format: date-time
        expected:
          type: string
          format: date-time
          nullable: true
          description: Null without live data, and when cancelled.
        delaySec:
          type: integer
          nullable: true
          description: Null when `expected` is.
        observedAt:
          type: string
          format: date-time
          nullable: true
          description: When the live data was observed; it is live for 90 s.
        platform:
          type: string
          nullable: true
        status:
          allOf:
          - $ref: '#/components/schemas/DepartureStatus'
          description: '`onTime` with `expected` null means "no live data".'
        isByArrangement:
          type: boolean
        alertText:
          type: string
          nullable: true
          description: The titles of this departure's alerts, one per line.
      required:
      - alertText
      - color
      - delaySec
      - expected
      - headsign
      - id
      - isByArrangement
      - line
      - observedAt
      - platform
      - scheduled
      - status
      - stopId
      - textColor
      - tripId
      - vehicleKind
    DepartureBoard:
      type: object
      properties:
        stop:
          $ref: '#/components/schemas/Stop'
        departures:
          type: array
          items:
            $ref: '#/components/schemas/Departure'
          description: Ordered by best known time.
        availableLines:
          type: array
          items:
            $ref: '#/components/schemas/BoardLine'
          description: The lines that depart next, whatever the filter.
        alerts:
          type: array
          items:
            $ref: '#/components/schemas/Alert'
          description: The distinct alerts of the station and of the listed departures.
        notices:
          type: array
          items:
            $ref: '#/components/schemas/CoverageNotice'
        generatedAt:
          type: string
          format: date-time
      required:
      - alerts
      - availableLines
      - departures
      - generatedAt
      - notices
      - stop
    DepartureStatus:
      enum:
      - onTime
      - delayed
      - cancelled
      type: string
    DriverLocation:
      type: object
      properties:
        offerId:
          type: string
          format: uuid
        lat:
          type: number
          format: double
        lon:
          type: number
          format: double
        heading:
          type: number
          format: double
          nullable: true
        at:
          type: string
          format: date-time
        phase:
          $ref: '#/components/schemas/TripPhase'
        etaAt:
          type: string
          format: date-time
          nullable: true
          description: At the passenger's pickup, or drop-off once on board. Null
            without a route.
      required:
      - at
      - etaAt
      - heading
      - lat
      - lon
      - offerId
      - phase
    DriverLocationResult:
      type: object
      properties:
        location:
          allOf:
          - $ref: '#/components/schemas/DriverLocation'
          nullable: true
          description: Null unless this passenger currently receives positions.
      required:
      - location
    ErrorResponse:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        fields:
          type: array
          items:
            $ref: '#/components/schemas/FieldError'
      required:
      - code
      - fields
      - message
    FavoriteStop:
      type: object
      properties:
        stop:
          $ref: '#/components/schemas/Stop'
        vehicleKinds:
          type: array
          items:
            $ref: '#/components/schemas/VehicleKind'
        lines:
          type: array
          items:
            type: string
      required:
      - lines
      - stop
      - vehicleKinds
    Feed:
      type: object
      properties:
        name:
          type: string
        operatorNames:
          type: array
          items:
            type: string
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
      required:
      - endDate
      - name
      - operatorNames
      - startDate
    FieldError:
      type: object
      properties:
        field:
          type: string
        code:
          type: string
        message:
          type: string
      required:
      - code
      - field
      - message
    FollowUp:
      type: object
      properties:
        kind:
          $ref: '#/components/schemas/FollowUpKind'
        offerId:
          type: string
          format: uuid
        pickupAt:
          type: string
          format: date-time
        availability:
          $ref: '#/components/schemas/Availability'
      required:
      - availability
      - kind
      - offerId
      - pickupAt
    FollowUpInputRequest:
      type: object
      properties:
        kind:
          $ref: '#/components/schemas/FollowUpKind'
      required:
      - kind
    FollowUpKind:
      enum:
      - returnTrip
      - nextRide
      type: string
    Health:
      type: object
      properties:
        status:
          $ref: '#/components/schemas/HealthStatus'
        checks:
          type: array
          items:
            $ref: '#/components/schemas/HealthCheck'
      required:
      - checks
      - status
    HealthCheck:
      type: object
      properties:
        name:
          type: string
        status:
          $ref: '#/components/schemas/HealthStatus'
        detail:
          type: string
      required:
      - detail
      - name
      - status
    HealthStatus:
      enum:
      - ok
      - degraded
      - unavailable
      type: string
    HeartbeatEvent:
      type: object
      properties:
        serverTime:
          type: string
          format: date-time
      required:
      - serverTime
    IntermediateStop:
      type: object
      properties:
        name:
          type: string
        time:
          type: string
          format: date-time
      required:
      - name
      - time
    Language:
      enum:
      - en
      - de
      type: string
    Leg:
      type: object
      properties:
        mode:
          $ref: '#/components/schemas/Mode'
        fromName:
          type: string
          description: '"Start" at the point of the `from` parameter.'
        toName:
          type: string
          description: '"Destination" at the point of the `to` parameter.'
        fromPoint:
          $ref: '#/components/schemas/Point'
        toPoint:
          $ref: '#/components/schemas/Point'
        start:
          type: string
          format: date-time
          description: Best known time, delay included.
        end:
          type: string
          format: date-time
        distanceMeters:
          type: integer
        polyline:
          type: string
          description: Encoded polyline with precision 5.
        isEstimated:
          type: boolean
          description: A walk outside the street data.
        parkingMin:
          type: integer
          description: Time to park, included before `end`.
        lineName:
          type: string
          nullable: true
        tripId:
          type: string
          nullable: true
        delaySec:
          type: integer
          nullable: true
          description: Null without live data.
        alerts:
          type: array
          items:
            $ref: '#/components/schemas/Alert'
        transit:
          allOf:
          - $ref: '#/components/schemas/TransitDetails'
          nullable: true
        rideOfferId:
          type: string
          nullable: true
        ride:
          allOf:
          - $ref: '#/components/schemas/RideDetails'
          nullable: true
      required:
      - alerts
      - delaySec
      - distanceMeters
      - end
      - fromName
      - fromPoint
      - isEstimated
      - lineName
      - mode
      - parkingMin
      - polyline
      - ride
      - rideOfferId
      - start
      - toName
      - toPoint
      - transit
      - tripId
    LocationAckEvent:
      type: object
      properties:
        offerId:
          type: string
          format: uuid
        at:
          type: string
          format: date-time
      required:
      - at
      - offerId
    LocationUpdateRequest:
      type: object
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
        heading:
          type: number
          format: double
          maximum: 360
          minimum: -1
          nullable: true
          description: Degrees from north. Null or -1 where the device has none.
      required:
      - lat
      - lon
    Mode:
      enum:
      - walk
      - transit
      - bike
      - car
      - ride
      type: string
    NamedPoint:
      type: object
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
        name:
          type: string
          maxLength: 120
      required:
      - lat
      - lon
      - name
    NamedPointRequest:
      type: object
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
        name:
          type: string
          minLength: 1
          maxLength: 120
      required:
      - lat
      - lon
      - name
    NearbyStop:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
        lat:
          type: number
          format: double
        lon:
          type: number
          format: double
        kind:
          $ref: '#/components/schemas/VehicleKind'
        walkMeters:
          type: integer
          description: Along streets, to the nearest platform.
        walkMin:
          type: integer
        isEstimated:
          type: boolean
          description: The street data does not reach the walk.
      required:
      - id
      - isEstimated
      - kind
      - lat
      - lon
      - name
      - walkMeters
      - walkMin
    NearbyStopList:
      type: object
      properties:
        stops:
          type: array
          items:
            $ref: '#/components/schemas/NearbyStop'
      required:
      - stops
    NewBookingRequest:
      type: object
      properties:
        pickup:
          allOf:
          - $ref: '#/components/schemas/NamedPointRequest'
          description: 'Default: the meeting point.'
        dropoff:
          allOf:
          - $ref: '#/components/schemas/NamedPointRequest'
          description: 'Default: the offer''s destination.'
        trip:
          allOf:
          - $ref: '#/components/schemas/PassengerTripInputRequest'
          description: 'Default: pickup to drop-off.'
        requestId:
          type: string
          format: uuid
          description: Idempotency key.
    NewChatMessageRequest:
      type: object
      properties:
        text:
          type: string
          minLength: 1
          maxLength: 1000
        clientMessageId:
          type: string
          format: uuid
          description: Idempotency key.
      required:
      - text
    NewOfferRequest:
      type: object
      properties:
        originLat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        originLon:
          type: number
          format: double
          maximum: 180
          minimum: -180
        destLat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        destLon:
          type: number
          format: double
          maximum: 180
          minimum: -180
        meetingPointName:
          type: string
          minLength: 1
          description: 'Default: the station, car park or street at the point.'
          maxLength: 120
        destinationName:
          type: string
          minLength: 1
          description: 'Default: the station, car park or street at the point.'
          maxLength: 120
        seatsTotal:
          type: integer
          maximum: 4
          minimum: 1
        flexMin:
          type: integer
          maximum: 15
          minimum: 0
        maxDetourMin:
          type: integer
          maximum: 15
          minimum: 0
          description: 'Default: 5.'
        carText:
          type: string
          maxLength: 80
        note:
          type: string
          maxLength: 200
        companyOnly:
          type: boolean
        departAt:
          type: string
          format: date-time
        requestId:
          type: string
          format: uuid
          description: Idempotency key.
      required:
      - departAt
      - destLat
      - destLon
      - originLat
      - originLon
      - seatsTotal
    NewPlaceRequest:
      type: object
      properties:
        label:
          type: string
          minLength: 1
          maxLength: 60
        address:
          type: string
          minLength: 1
          maxLength: 300
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
        role:
          allOf:
          - $ref: '#/components/schemas/PlaceRole'
          description: Replaces the user's home or work place.
      required:
      - address
      - label
      - lat
      - lon
    NewSeriesRequest:
      type: object
      properties:
        originLat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        originLon:
          type: number
          format: double
          maximum: 180
          minimum: -180
        destLat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        destLon:
          type: number
          format: double
          maximum: 180
          minimum: -180
        meetingPointName:
          type: string
          minLength: 1
          description: 'Default: the station, car park or street at the point.'
          maxLength: 120
        destinationName:
          type: string
          minLength: 1
          description: 'Default: the station, car park or street at the point.'
          maxLength: 120
        seatsTotal:
          type: integer
          maximum: 4
          minimum: 1
        flexMin:
          type: integer
          maximum: 15
          minimum: 0
        maxDetourMin:
          type: integer
          maximum: 15
          minimum: 0
          description: 'Default: 5.'
        carText:
          type: string
          maxLength: 80
        note:
          type: string
          maxLength: 200
        companyOnly:
          type: boolean
        weekdays:
          type: array
          items:
            type: integer
            maximum: 7
            minimum: 1
          description: 1 is Monday.
          maxItems: 7
          minItems: 1
        departTime:
          type: string
          pattern: ^[0-9]{1,2}:[0-9]{2}$
        returnTime:
          type: string
          pattern: ^[0-9]{1,2}:[0-9]{2}$
          nullable: true
          description: On the next day if before departTime.
        skipsHolidays:
          type: boolean
          description: 'Default: true.'
        startsOn:
          type: string
          format: date
          description: 'Default: today.'
        requestId:
          type: string
          format: uuid
          description: Idempotency key.
      required:
      - departTime
      - destLat
      - destLon
      - originLat
      - originLon
      - seatsTotal
      - weekdays
    NewSession:
      type: object
      properties:
        token:
          type: string
        user:
          $ref: '#/components/schemas/User'
      required:
      - token
      - user
    NewSubscriptionRequest:
      type: object
      properties:
        start:
          $ref: '#/components/schemas/NamedPointRequest'
        end:
          $ref: '#/components/schemas/NamedPointRequest'
        time:
          type: string
          format: date-time
        timeKind:
          allOf:
          - $ref: '#/components/schemas/TimeKind'
          default: depart
      required:
      - end
      - start
      - time
    NewTicketRequest:
      type: object
      properties:
        category:
          $ref: '#/components/schemas/TicketCategory'
        text:
          type: string
          minLength: 10
          maxLength: 2000
        screenshot:
          type: string
          format: binary
          nullable: true
          description: JPEG, PNG, WebP or GIF up to 10 MB.
        idempotencyKey:
          type: string
          minLength: 1
          description: A retry with the same key creates no ticket.
          maxLength: 64
      required:
      - category
      - text
    NextCommute:
      type: object
      description: The next departure times for which a ride can still be booked.
      properties:
        direction:
          allOf:
          - $ref: '#/components/schemas/CommuteDirection'
          description: The earlier one.
        toWorkAt:
          type: string
          format: date-time
        toHomeAt:
          type: string
          format: date-time
      required:
      - direction
      - toHomeAt
      - toWorkAt
    OfferDefaults:
      type: object
      properties:
        seatsTotal:
          type: integer
        flexMin:
          type: integer
        maxDetourMin:
          type: integer
        carText:
          type: string
        note:
          type: string
        companyOnly:
          type: boolean
        origin:
          allOf:
          - $ref: '#/components/schemas/NamedPoint'
          nullable: true
          description: Never the home itself.
        destination:
          allOf:
          - $ref: '#/components/schemas/NamedPoint'
          nullable: true
          description: Never the home itself.
        departAt:
          type: string
          format: date-time
      required:
      - carText
      - companyOnly
      - departAt
      - destination
      - flexMin
      - maxDetourMin
      - note
      - origin
      - seatsTotal
    OfferDetail:
      type: object
      properties:
        seatsTotal:
          type: integer
        flexMin:
          type: integer
        maxDetourMin:
          type: integer
        carText:
          type: string
        note:
          type: string
        companyOnly:
          type: boolean
        id:
          type: string
          format: uuid
        originLat:
          type: number
          format: double
        originLon:
          type: number
          format: double
        destLat:
          type: number
          format: double
        destLon:
          type: number
          format: double
        meetingPointName:
          type: string
        destinationName:
          type: string
        driverId:
          type: string
          format: uuid
        driver:
          $ref: '#/components/schemas/RideUser'
        state:
          $ref: '#/components/schemas/OfferState'
        seatsLeft:
          type: integer
        detourMinLeft:
          type: integer
        departAt:
          type: string
          format: date-time
        arriveAt:
          type: string
          format: date-time
          description: Confirmed detours included.
        bookingClosesAt:
          type: string
          format: date-time
        sharingStartsAt:
          type: string
          format: date-time
        completesAt:
          type: string
          format: date-time
        distanceMeters:
          type: integer
        polyline:
          type: string
          description: The direct route, encoded with precision 5.
        seriesId:
          type: string
          format: uuid
          nullable: true
        isReturn:
          type: boolean
          description: The return trip of a series.
        availability:
          allOf:
          - $ref: '#/components/schemas/Availability'
          readOnly: true
        bookings:
          type: array
          items:
            $ref: '#/components/schemas/Booking'
          description: Newest first. The driver sees all, anybody else only their
            own.
      required:
      - arriveAt
      - availability
      - bookingClosesAt
      - bookings
      - carText
      - companyOnly
      - completesAt
      - departAt
      - destLat
      - destLon
      - destinationName
      - detourMinLeft
      - distanceMeters
      - driver
      - driverId
      - flexMin
      - id
      - isReturn
      - maxDetourMin
      - meetingPointName
      - note
      - originLat
      - originLon
      - polyline
      - seatsLeft
      - seatsTotal
      - seriesId
      - sharingStartsAt
      - state
    OfferSeries:
      type: object
      properties:
        seatsTotal:
          type: integer
        flexMin:
          type: integer
        maxDetourMin:
          type: integer
        carText:
          type: string
        note:
          type: string
        companyOnly:
          type: boolean
        id:
          type: string
          format: uuid
        originLat:
          type: number
          format: double
        originLon:
          type: number
          format: double
        destLat:
          type: number
          format: double
        destLon:
          type: number
          format: double
        meetingPointName:
          type: string
        destinationName:
          type: string
        weekdays:
          type: array
          items:
            type: integer
        departTime:
          type: string
          pattern: ^[0-9]{1,2}:[0-9]{2}$
        returnTime:
          type: string
          pattern: ^[0-9]{1,2}:[0-9]{2}$
          nullable: true
        skipsHolidays:
          type: boolean
        startsOn:
          type: string
          format: date
      required:
      - carText
      - companyOnly
      - departTime
      - destLat
      - destLon
      - destinationName
      - flexMin
      - id
      - maxDetourMin
      - meetingPointName
      - note
      - originLat
      - originLon
      - returnTime
      - seatsTotal
      - skipsHolidays
      - startsOn
      - weekdays
    OfferState:
      enum:
      - open
      - full
      - started
      - completed
      - cancelled
      type: string
    OfferStateEvent:
      type: object
      properties:
        offerId:
          type: string
          format: uuid
        state:
          $ref: '#/components/schemas/OfferState'
        seatsLeft:
          type: integer
      required:
      - offerId
      - seatsLeft
      - state
    OfferSubscription:
      type: object
      properties:
        id:
          type: string
          format: uuid
        start:
          $ref: '#/components/schemas/NamedPoint'
        end:
          $ref: '#/components/schemas/NamedPoint'
        time:
          type: string
          format: date-time
        timeKind:
          $ref: '#/components/schemas/TimeKind'
      required:
      - end
      - id
      - start
      - time
      - timeKind
    PaginatedBookingDetailList:
      type: object
      required:
      - results
      properties:
        next:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cD00ODY%3D"
        previous:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cj0xJnA9NDg3
        results:
          type: array
          items:
            $ref: '#/components/schemas/BookingDetail'
    PaginatedChatMessageList:
      type: object
      required:
      - results
      properties:
        next:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cD00ODY%3D"
        previous:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cj0xJnA9NDg3
        results:
          type: array
          items:
            $ref: '#/components/schemas/ChatMessage'
    PaginatedOfferDetailList:
      type: object
      required:
      - results
      properties:
        next:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cD00ODY%3D"
        previous:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cj0xJnA9NDg3
        results:
          type: array
          items:
            $ref: '#/components/schemas/OfferDetail'
    PaginatedSupportTicketList:
      type: object
      required:
      - results
      properties:
        next:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cD00ODY%3D"
        previous:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cj0xJnA9NDg3
        results:
          type: array
          items:
            $ref: '#/components/schemas/SupportTicket'
    PassengerTrip:
      type: object
      description: The parameters of the `GET /routes` request for the public transport
        fallback.
      properties:
        start:
          $ref: '#/components/schemas/Point'
        end:
          $ref: '#/components/schemas/Point'
        arriveBy:
          type: string
          format: date-time
      required:
      - arriveBy
      - end
      - start
    PassengerTripInputRequest:
      type: object
      properties:
        start:
          $ref: '#/components/schemas/PointRequest'
        end:
          $ref: '#/components/schemas/PointRequest'
        arriveBy:
          type: string
          format: date-time
          description: 'Default: the arrival by this ride.'
      required:
      - end
      - start
    PatchedOfferUpdateRequest:
      type: object
      properties:
        originLat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        originLon:
          type: number
          format: double
          maximum: 180
          minimum: -180
        destLat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        destLon:
          type: number
          format: double
          maximum: 180
          minimum: -180
        meetingPointName:
          type: string
          minLength: 1
          description: 'Default: the station, car park or street at the point.'
          maxLength: 120
        destinationName:
          type: string
          minLength: 1
          description: 'Default: the station, car park or street at the point.'
          maxLength: 120
        seatsTotal:
          type: integer
          maximum: 4
          minimum: 1
        flexMin:
          type: integer
          maximum: 15
          minimum: 0
        maxDetourMin:
          type: integer
          maximum: 15
          minimum: 0
          description: 'Default: 5.'
        carText:
          type: string
          maxLength: 80
        note:
          type: string
          maxLength: 200
        companyOnly:
          type: boolean
        departAt:
          type: string
          format: date-time
    PatchedPlaceRequest:
      type: object
      properties:
        label:
          type: string
          minLength: 1
          maxLength: 60
        address:
          type: string
          minLength: 1
          maxLength: 300
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
    PatchedSeriesUpdateRequest:
      type: object
      properties:
        originLat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        originLon:
          type: number
          format: double
          maximum: 180
          minimum: -180
        destLat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        destLon:
          type: number
          format: double
          maximum: 180
          minimum: -180
        meetingPointName:
          type: string
          minLength: 1
          description: 'Default: the station, car park or street at the point.'
          maxLength: 120
        destinationName:
          type: string
          minLength: 1
          description: 'Default: the station, car park or street at the point.'
          maxLength: 120
        seatsTotal:
          type: integer
          maximum: 4
          minimum: 1
        flexMin:
          type: integer
          maximum: 15
          minimum: 0
        maxDetourMin:
          type: integer
          maximum: 15
          minimum: 0
          description: 'Default: 5.'
        carText:
          type: string
          maxLength: 80
        note:
          type: string
          maxLength: 200
        companyOnly:
          type: boolean
        weekdays:
          type: array
          items:
            type: integer
            maximum: 7
            minimum: 1
          description: 1 is Monday.
          maxItems: 7
          minItems: 1
        departTime:
          type: string
          pattern: ^[0-9]{1,2}:[0-9]{2}$
        returnTime:
          type: string
          pattern: ^[0-9]{1,2}:[0-9]{2}$
          nullable: true
          description: On the next day if before departTime.
        skipsHolidays:
          type: boolean
          description: 'Default: true.'
    PatchedUserUpdateRequest:
      type: object
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 60
        homePlaceId:
          type: string
          format: uuid
          nullable: true
          description: One of the user's places.
        workPlaceId:
          type: string
          format: uuid
          nullable: true
          description: One of the user's places.
        defaultModes:
          type: array
          items:
            $ref: '#/components/schemas/Mode'
          maxItems: 5
          minItems: 1
        language:
          $ref: '#/components/schemas/Language'
        rideEmailsEnabled:
          type: boolean
        rideNotificationsEnabled:
          type: boolean
        chatNotificationsEnabled:
          type: boolean
        isOnboarded:
          type: boolean
    PendingSignIn:
      type: object
      properties:
        authorizationUrl:
          type: string
          description: Single-use. Ends at the redirect URI with a `code` or an `error`
            parameter.
        verifier:
          type: string
          description: The secret for POST /auth/token.
      required:
      - authorizationUrl
      - verifier
    Place:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        userId:
          type: string
          format: uuid
          readOnly: true
        label:
          type: string
          maxLength: 60
        address:
          type: string
          maxLength: 300
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
      required:
      - address
      - id
      - label
      - lat
      - lon
      - userId
    PlaceRole:
      enum:
      - home
      - work
      type: string
    Poi:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/PoiKind'
        name:
          type: string
        lat:
          type: number
          format: double
        lon:
          type: number
          format: double
        isParkAndRide:
          type: boolean
      required:
      - id
      - isParkAndRide
      - kind
      - lat
      - lon
      - name
    PoiKind:
      enum:
      - parking
      - taxi
      type: string
    PoiList:
      type: object
      properties:
        pois:
          type: array
          items:
            $ref: '#/components/schemas/Poi'
      required:
      - pois
    Point:
      type: object
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
      required:
      - lat
      - lon
    PointRequest:
      type: object
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
      required:
      - lat
      - lon
    ReadMarkerRequest:
      type: object
      properties:
        lastMessageId:
          type: string
          format: uuid
          description: The newest message that the user has seen.
      required:
      - lastMessageId
    Region:
      type: object
      properties:
        version:
          type: string
        center:
          $ref: '#/components/schemas/Point'
        credits:
          type: array
          items:
            type: string
        feeds:
          type: array
          items:
            $ref: '#/components/schemas/Feed'
      required:
      - center
      - credits
      - feeds
      - version
    RideDetails:
      type: object
      properties:
        driverName:
          type: string
        companyName:
          type: string
          nullable: true
        isColleague:
          type: boolean
        isDetour:
          type: boolean
          description: The driver leaves their route for this leg.
        isConfirmed:
          type: boolean
          description: The user has a confirmed booking.
        seatsLeft:
          type: integer
        bookingClosesAt:
          type: string
          format: date-time
      required:
      - bookingClosesAt
      - companyName
      - driverName
      - isColleague
      - isConfirmed
      - isDetour
      - seatsLeft
    RideMatch:
      type: object
      properties:
        offer:
          $ref: '#/components/schemas/OfferDetail'
        plan:
          $ref: '#/components/schemas/RidePlan'
        walkToPickupMin:
          type: integer
        walkFromDropoffMin:
          type: integer
      required:
      - offer
      - plan
      - walkFromDropoffMin
      - walkToPickupMin
    RideMatchList:
      type: object
      properties:
        matches:
          type: array
          items:
            $ref: '#/components/schemas/RideMatch'
      required:
      - matches
    RideOffer:
      type: object
      properties:
        seatsTotal:
          type: integer
        flexMin:
          type: integer
        maxDetourMin:
          type: integer
        carText:
          type: string
        note:
          type: string
        companyOnly:
          type: boolean
        id:
          type: string
          format: uuid
        originLat:
          type: number
          format: double
        originLon:
          type: number
          format: double
        destLat:
          type: number
          format: double
        destLon:
          type: number
          format: double
        meetingPointName:
          type: string
        destinationName:
          type: string
        driverId:
          type: string
          format: uuid
        driver:
          $ref: '#/components/schemas/RideUser'
        state:
          $ref: '#/components/schemas/OfferState'
        seatsLeft:
          type: integer
        detourMinLeft:
          type: integer
        departAt:
          type: string
          format: date-time
        arriveAt:
          type: string
          format: date-time
          description: Confirmed detours included.
        bookingClosesAt:
          type: string
          format: date-time
        sharingStartsAt:
          type: string
          format: date-time
        completesAt:
          type: string
          format: date-time
        distanceMeters:
          type: integer
        polyline:
          type: string
          description: The direct route, encoded with precision 5.
        seriesId:
          type: string
          format: uuid
          nullable: true
        isReturn:
          type: boolean
          description: The return trip of a series.
      required:
      - arriveAt
      - bookingClosesAt
      - carText
      - companyOnly
      - completesAt
      - departAt
      - destLat
      - destLon
      - destinationName
      - detourMinLeft
      - distanceMeters
      - driver
      - driverId
      - flexMin
      - id
      - isReturn
      - maxDetourMin
      - meetingPointName
      - note
      - originLat
      - originLon
      - polyline
      - seatsLeft
      - seatsTotal
      - seriesId
      - sharingStartsAt
      - state
    RidePlan:
      type: object
      description: Where and when one passenger would get in and out.
      properties:
        pickupAt:
          type: string
          format: date-time
        dropoffAt:
          type: string
          format: date-time
        isDetour:
          type: boolean
        detourMin:
          type: integer
          description: The driver's extra minutes.
        pickup:
          $ref: '#/components/schemas/NamedPoint'
        dropoff:
          $ref: '#/components/schemas/NamedPoint'
      required:
      - detourMin
      - dropoff
      - dropoffAt
      - isDetour
      - pickup
      - pickupAt
    RideRole:
      enum:
      - driver
      - passenger
      type: string
    RideSummary:
      type: object
      properties:
        unreadCount:
          type: integer
          description: Chat messages, in both roles.
        openRequestCount:
          type: integer
          description: Requests that the user must answer.
        nextBooking:
          allOf:
          - $ref: '#/components/schemas/BookingDetail'
          nullable: true
          description: The user's next confirmed ride, in either role.
        nextCommute:
          $ref: '#/components/schemas/NextCommute'
      required:
      - nextBooking
      - nextCommute
      - openRequestCount
      - unreadCount
    RideTimes:
      type: object
      properties:
        pickupAt:
          type: string
          format: date-time
        dropoffAt:
          type: string
          format: date-time
        isDetour:
          type: boolean
        detourMin:
          type: integer
          description: The driver's extra minutes.
      required:
      - detourMin
      - dropoffAt
      - isDetour
      - pickupAt
    RideUser:
      type: object
      description: All that users see of each other.
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        companyName:
          type: string
          nullable: true
        isColleague:
          type: boolean
          readOnly: true
      required:
      - companyName
      - displayName
      - id
      - isColleague
    Route:
      type: object
      properties:
        id:
          type: string
          description: Equal for the same connection in different responses.
        legs:
          type: array
          items:
            $ref: '#/components/schemas/Leg'
        departAt:
          type: string
          format: date-time
        arriveAt:
          type: string
          format: date-time
        durationMin:
          type: integer
        transfers:
          type: integer
        co2Grams:
          type: integer
        refreshToken:
          type: string
          nullable: true
          description: For POST /routes/refresh. Null without a transit leg.
      required:
      - arriveAt
      - co2Grams
      - departAt
      - durationMin
      - id
      - legs
      - refreshToken
      - transfers
    RoutePlan:
      type: object
      properties:
        routes:
          type: array
          items:
            $ref: '#/components/schemas/Route'
        bestDurations:
          $ref: '#/components/schemas/BestDurations'
        notices:
          type: array
          items:
            $ref: '#/components/schemas/CoverageNotice'
      required:
      - bestDurations
      - notices
      - routes
    RouteRefresh:
      type: object
      properties:
        route:
          $ref: '#/components/schemas/Route'
        connectionStatus:
          $ref: '#/components/schemas/ConnectionStatus'
        alternative:
          allOf:
          - $ref: '#/components/schemas/Route'
          nullable: true
          description: The next working connection when this one is not feasible.
      required:
      - alternative
      - connectionStatus
      - route
    RouteRefreshInputRequest:
      type: object
      properties:
        refreshToken:
          type: string
          minLength: 1
          maxLength: 4000
      required:
      - refreshToken
    SearchResult:
      type: object
      properties:
        name:
          type: string
        address:
          type: string
          description: The line below the name; it may be empty.
        kind:
          $ref: '#/components/schemas/SearchResultKind'
        lat:
          type: number
          format: double
        lon:
          type: number
          format: double
        stopId:
          type: string
          nullable: true
          description: Set for a station.
      required:
      - address
      - kind
      - lat
      - lon
      - name
      - stopId
    SearchResultKind:
      enum:
      - address
      - street
      - town
      - place
      - station
      type: string
    SearchResultList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/SearchResult'
      required:
      - results
    SignInCodeRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 100
        verifier:
          type: string
          minLength: 1
          maxLength: 100
      required:
      - code
      - verifier
    SignInStartRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        redirectUri:
          type: string
          minLength: 1
          description: 'One of APP_REDIRECT_URIS. Default: the first.'
      required:
      - email
    SocketErrorEvent:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        clientMessageId:
          type: string
          format: uuid
          nullable: true
          description: Names the `chat.send` frame that was refused.
      required:
      - clientMessageId
      - code
      - message
    Stop:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
        lat:
          type: number
          format: double
        lon:
          type: number
          format: double
        kind:
          $ref: '#/components/schemas/VehicleKind'
      required:
      - id
      - kind
      - lat
      - lon
      - name
    StopList:
      type: object
      properties:
        stops:
          type: array
          items:
            $ref: '#/components/schemas/Stop'
      required:
      - stops
    SubscriptionMatchEvent:
      type: object
      properties:
        subscriptionId:
          type: string
          format: uuid
        offerId:
          type: string
          format: uuid
        driverName:
          type: string
        start:
          allOf:
          - $ref: '#/components/schemas/NamedPoint'
          description: The subscription's.
        end:
          allOf:
          - $ref: '#/components/schemas/NamedPoint'
          description: The subscription's.
        pickup:
          $ref: '#/components/schemas/NamedPoint'
        dropoff:
          $ref: '#/components/schemas/NamedPoint'
        pickupName:
          type: string
        pickupAt:
          type: string
          format: date-time
      required:
      - driverName
      - dropoff
      - end
      - offerId
      - pickup
      - pickupAt
      - pickupName
      - start
      - subscriptionId
    SupportHours:
      type: object
      properties:
        isOpen:
          type: boolean
        opensAt:
          type: string
          description: HH:mm in Vienna, on business days.
        closesAt:
          type: string
        email:
          type: string
        phone:
          type: string
          nullable: true
      required:
      - closesAt
      - email
      - isOpen
      - opensAt
      - phone
    SupportTicket:
      type: object
      properties:
        id:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        reference:
          type: string
        category:
          $ref: '#/components/schemas/TicketCategory'
        text:
          type: string
        attachmentUri:
          type: string
          nullable: true
          readOnly: true
          description: Needs the bearer token.
        state:
          $ref: '#/components/schemas/TicketState'
        createdAt:
          type: string
          format: date-time
        isOutsideSupportHours:
          type: boolean
          readOnly: true
          description: The reply comes by e-mail by the next business day.
        replyDueDate:
          type: string
          format: date
          readOnly: true
      required:
      - attachmentUri
      - category
      - createdAt
      - id
      - isOutsideSupportHours
      - reference
      - replyDueDate
      - state
      - text
      - userId
    TicketCategory:
      enum:
      - question
      - suggestion
      - problem
      type: string
    TicketState:
      enum:
      - open
      - answered
      type: string
    TimeKind:
      enum:
      - depart
      - arrive
      type: string
    TransitDetails:
      type: object
      properties:
        vehicleKind:
          $ref: '#/components/schemas/VehicleKind'
        color:
          type: string
          nullable: true
          description: 'The feed''s line colour, #RRGGBB.'
        textColor:
          type: string
          nullable: true
        headsign:
          type: string
        operatorName:
          type: string
        fromStopId:
          type: string
        toStopId:
          type: string
        fromPlatform:
          type: string
          nullable: true
        toPlatform:
          type: string
          nullable: true
        scheduledStart:
          type: string
          format: date-time
        scheduledEnd:
          type: string
          format: date-time
        intermediateStops:
          type: array
          items:
            $ref: '#/components/schemas/IntermediateStop'
        staysOnBoard:
          type: boolean
          description: The previous leg's vehicle continues.
        isByArrangement:
          type: boolean
        isCancelled:
          type: boolean
          description: True only in a refreshed route.
      required:
      - color
      - fromPlatform
      - fromStopId
      - headsign
      - intermediateStops
      - isByArrangement
      - isCancelled
      - operatorName
      - scheduledEnd
      - scheduledStart
      - staysOnBoard
      - textColor
      - toPlatform
      - toStopId
      - vehicleKind
    TripPhase:
      enum:
      - approaching
      - atPickup
      - onBoard
      type: string
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
        authSubject:
          type: string
        displayName:
          type: string
        email:
          type: string
        companyId:
          type: string
          format: uuid
          nullable: true
        company:
          allOf:
          - $ref: '#/components/schemas/Company'
          nullable: true
        homePlaceId:
          type: string
          format: uuid
          nullable: true
        workPlaceId:
          type: string
          format: uuid
          nullable: true
        defaultModes:
          type: array
          items:
            $ref: '#/components/schemas/Mode'
        language:
          allOf:
          - $ref: '#/components/schemas/Language'
          description: The language of e-mails.
        rideEmailsEnabled:
          type: boolean
        rideNotificationsEnabled:
          type: boolean
        chatNotificationsEnabled:
          type: boolean
        isOnboarded:
          type: boolean
        createdAt:
          type: string
          format: date-time
      required:
      - authSubject
      - chatNotificationsEnabled
      - company
      - companyId
      - createdAt
      - defaultModes
      - displayName
      - email
      - homePlaceId
      - id
      - isOnboarded
      - language
      - rideEmailsEnabled
      - rideNotificationsEnabled
      - workPlaceId
    VehicleKind:
      enum:
      - bus
      - tram
      - rail
      type: string
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
