<?php

declare( strict_types=1 );

namespace Tillside\Connect\Products;

use RuntimeException;
use Tillside\Connect\Rest\ApiException;
use WP_REST_Request;

final class MediaController {

	private const EXTENSIONS_BY_MIME_TYPE = array(
		'image/jpeg' => 'jpg',
		'image/png'  => 'png',
		'image/gif'  => 'gif',
		'image/webp' => 'webp',
	);

	/** PHP raises a notice when it looks for the signature of a shorter file. */
	private const SIGNATURE_BYTES = 12;

	/** Decoding takes about 4 bytes a pixel, however small the file is. */
	private const MAX_MEGAPIXELS = 25;

	/** @return array<string, mixed> */
	public function upload_image( WP_REST_Request $request ): array {
		require_once ABSPATH . 'wp-admin/includes/file.php';
		require_once ABSPATH . 'wp-admin/includes/image.php';
		require_once ABSPATH . 'wp-admin/includes/media.php';

		$file = $request->get_file_params()['file'] ?? null;
		if ( UPLOAD_ERR_OK !== ( $file['error'] ?? null ) ) {
			throw ApiException::for_invalid_field( 'file', __( 'The photo did not reach the store. Try again.', 'tillside-connect' ) );
		}
		// A filter or a multisite quota can set a limit below PHP's.
		if ( wp_max_upload_size() > 0 && $file['size'] > wp_max_upload_size() ) {
			throw ApiException::for_payload_too_large( wp_max_upload_size() );
		}

		// The content decides the extension, so no name can make the file executable.
		$extension = self::detect_image_extension( $file['tmp_name'] );
		$base_name = sanitize_file_name( mb_substr( pathinfo( $file['name'], PATHINFO_FILENAME ), 0, 50 ) );

		$attachment_id = media_handle_sideload(
			array(
				'name'     => ( '' === $base_name ? 'photo' : $base_name ) . ".{$extension}",
				'tmp_name' => $file['tmp_name'],
			)
		);
		if ( is_wp_error( $attachment_id ) ) {
			throw ApiException::for_invalid_field( 'file', wp_strip_all_tags( $attachment_id->get_error_message() ) );
		}

		$images = ProductImages::serialize( array( $attachment_id ) );
		if ( array() === $images ) {
			throw new RuntimeException( "Attachment {$attachment_id} has no image URL." );
		}

		return $images[0];
	}

	/** @throws ApiException Unless the file decodes as an image of a supported type and size. */
	private static function detect_image_extension( string $path ): string {
		$mime_type = filesize( $path ) < self::SIGNATURE_BYTES ? '' : (string) wp_get_image_mime( $path );
		$size      = isset( self::EXTENSIONS_BY_MIME_TYPE[ $mime_type ] ) ? wp_getimagesize( $path ) : false;

		if ( false !== $size && $size[0] * $size[1] > self::MAX_MEGAPIXELS * 1000000 ) {
			/* translators: %d: a number of megapixels */
			throw ApiException::for_invalid_field( 'file', sprintf( __( 'Use a photo of %d megapixels or fewer.', 'tillside-connect' ), self::MAX_MEGAPIXELS ) );
		}
		// A valid header does not prove that an image follows it.
		if ( false === $size || is_wp_error( wp_get_image_editor( $path, array( 'mime_type' => $mime_type ) ) ) ) {
			throw ApiException::for_invalid_field( 'file', __( 'This file is not a photo that the store can read. Use a JPEG, PNG, GIF or WebP image.', 'tillside-connect' ) );
		}

		return self::EXTENSIONS_BY_MIME_TYPE[ $mime_type ];
	}
}
