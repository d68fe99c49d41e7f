<?php

declare( strict_types=1 );

namespace Tillside\Connect\Admin;

use RuntimeException;

/** A refused admin form. The admin page shows the message as an error notice. */
final class AdminActionException extends RuntimeException {}
