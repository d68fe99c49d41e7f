<?php

declare( strict_types=1 );

namespace Tillside\Connect\Tests\Auth;

use PHPUnit\Framework\TestCase;
use Tillside\Connect\Auth\KeySecret;

final class KeySecretTest extends TestCase {

	public function test_a_secret_holds_192_bits_as_hexadecimal(): void {
		$this->assertMatchesRegularExpression( '/^tsk_[0-9a-f]{48}$/D', KeySecret::generate() );
	}

	public function test_secrets_do_not_repeat(): void {
		$secrets = array_map( static fn(): string => KeySecret::generate(), range( 1, 1000 ) );

		$this->assertCount( 1000, array_unique( $secrets ) );
	}

	/** Stored keys stop working if the algorithm changes. The value is the test vector of FIPS 180. */
	public function test_the_hash_is_unsalted_sha256(): void {
		$this->assertSame( 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad', KeySecret::compute_hash( 'abc' ) );
	}

	public function test_the_suffix_is_the_last_four_characters(): void {
		$this->assertSame( 'cdef', KeySecret::get_suffix( 'tsk_0123456789abcdef' ) );
	}
}
